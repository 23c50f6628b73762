import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Shipments: undefined;
    ShipmentDetail: { id: string };
  }
}

export const shipments: Subject = { screens: {} };
