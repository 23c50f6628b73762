import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Review: undefined;
  }
}

export const queues: Subject = {
  screens: {
    Review: {
      path: '/staff',
      title: 'Review',
      access: 'staff',
      load: async () => (await import('../review/warehouse')).ReviewScreen,
    },
  },
};
