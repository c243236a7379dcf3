import { sumBy, uniq } from 'es-toolkit';
import { hasUsableClasses, type Membership } from '../../../domain/membership/membership';
import { selectToday } from '../../store/selectors/device';
import { useAppSelector } from '../useAppSelector';
import { useLocalization } from '../useLocalization';

/** Returns one line for a child's memberships, such as `Regular 8 · 5 classes left`. */
export function useMembershipSummary(memberships: readonly Membership[]): string {
  const { t } = useLocalization();
  const today = useAppSelector(selectToday);
  const usable = memberships.filter(membership => hasUsableClasses(membership, today));
  if (usable.length === 0) return t('membership.noneActive');

  const titles = uniq(usable.map(membership => membership.packageTitle)).join(' + ');
  const classesLeft = t('membership.classesLeft', {
    count: sumBy(usable, membership => membership.remaining),
  });
  const isFrozen = usable.every(membership => membership.suspension === 'frozen');
  return [titles, classesLeft, ...(isFrozen ? [t('membership.status.frozen')] : [])].join(' · ');
}
