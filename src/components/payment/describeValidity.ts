import { getMembershipDates } from '../../../domain/payment/invoice';
import type { Instant } from '../../../domain/time';
import type { Localization } from '../../hooks/useLocalization';

/** Returns the dates that a package paid at `paidAt` covers, such as `1 March – 29 April`. */
export function describeValidity(
  paidAt: Instant,
  validDays: number,
  { formatDate }: Localization,
): string {
  const { validFrom, validTo } = getMembershipDates(paidAt, validDays);
  return `${formatDate(validFrom)} – ${formatDate(validTo)}`;
}
