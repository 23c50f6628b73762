import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Pricing: undefined;
  }
}

export const pricing: Subject = {
  screens: {
    Pricing: {
      path: '/staff/catalog/pricing',
      title: 'Pricing rules',
      access: 'staff',
      load: async () => (await import('./pricing-screen')).PricingScreen,
    },
  },
};
