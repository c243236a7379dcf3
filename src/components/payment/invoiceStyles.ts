import type { InvoiceState } from '../../../domain/payment/invoice';
import { tones, type ColorSet } from '../../theme';
import type { IconName } from '../ui';

export const INVOICE_STYLES: Record<InvoiceState, { icon: IconName; colorSet: ColorSet }> = {
  pending: { icon: 'receipt-text-clock-outline', colorSet: tones.warning },
  held: { icon: 'progress-clock', colorSet: tones.info },
  failed: { icon: 'credit-card-remove-outline', colorSet: tones.danger },
  paid: { icon: 'check-bold', colorSet: tones.success },
  refunded: { icon: 'cash-refund', colorSet: tones.info },
  cancelled: { icon: 'cancel', colorSet: tones.neutral },
  expired: { icon: 'timer-sand-complete', colorSet: tones.neutral },
};
