import { handleCalendarFeed } from './calendar/calendarFeed';
import type { HttpHandler } from './httpHandler';
import { handleMaterialFiles } from './material/materialFiles';
import { handlePaymentCallback } from './payment/paymentCallback';
import { handlePayPage } from './payment/payPage';

/** The HTTP functions. Each is served at `PUBLIC_URL/<name>`. */
export const httpHandlers = {
  paymentCallback: handlePaymentCallback,
  pay: handlePayPage,
  materialFiles: handleMaterialFiles,
  calendar: handleCalendarFeed,
} satisfies Record<string, HttpHandler>;
