import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Box: { id: string };
  }
}

export const review: Subject = {
  screens: {
    Box: {
      path: '/staff/shipments/:id',
      title: 'Box',
      access: 'staff',
      load: async () => (await import('./warehouse')).BoxScreen,
    },
  },
};
