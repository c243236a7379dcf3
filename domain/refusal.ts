import type { AuthRefusalReason } from './auth/signInCode';
import type { BookingRefusalReason } from './booking/booking';
import type { CenterRefusalReason } from './center/content';
import type { FamilyRefusalReason } from './family/child';
import type { MaterialRefusalReason } from './material/material';
import type { MessageRefusalReason } from './message/message';
import type { PaymentRefusalReason } from './payment/invoice';

export type CommonRefusalReason =
  'signed_out' | 'forbidden' | 'invalid_input' | 'too_many_requests' | 'busy' | 'crm_unavailable';

/** Every reason a function can refuse a call. The app has a sentence for each. */
export type RefusalReason =
  | CommonRefusalReason
  | AuthRefusalReason
  | FamilyRefusalReason
  | BookingRefusalReason
  | PaymentRefusalReason
  | CenterRefusalReason
  | MaterialRefusalReason
  | MessageRefusalReason;

/** The `details` of the `HttpsError` that carries a refusal. */
export interface RefusalDetails {
  reason: RefusalReason;
  /** A duration, not an instant, so that it holds on a phone with a wrong clock. */
  retryAfterSeconds?: number;
}

/** An expected rejection of a request, as opposed to a failure. */
export class Refusal extends Error implements RefusalDetails {
  override readonly name = 'Refusal';

  constructor(
    readonly reason: RefusalReason,
    readonly retryAfterSeconds?: number,
  ) {
    super(`Request refused: reason=${reason}`);
  }
}
