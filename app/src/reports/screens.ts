import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Reports: undefined;
  }
}

export const reports: Subject = {
  screens: {
    Reports: {
      path: '/staff/reports',
      title: 'Reports',
      access: 'staff',
      menu: { in: 'staff', icon: ChartColumn, detail: 'Spend, stock, rates, postage and money owed' },
      load: async () => (await import('./reports-screen')).ReportsScreen,
    },
  },
};
