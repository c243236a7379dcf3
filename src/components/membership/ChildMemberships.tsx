import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { hasUsableClasses } from '../../../domain/membership/membership';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectToday } from '../../store/selectors/device';
import { BuyPackageButton } from '../booking/BuyPackageButton';
import { Button, Card, EmptyMessage } from '../ui';
import { MembershipCard } from './MembershipCard';

/** Shows the memberships that still have classes or, if none does, the latest one. */
export function ChildMemberships({
  record: { child, memberships, coverage },
}: {
  record: FamilyRecord;
}) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);

  if (memberships.length === 0) {
    return (
      <Card>
        <EmptyMessage
          icon="ticket-confirmation-outline"
          title={t('membership.noneActive')}
          hint={t('membership.emptyHint')}
        >
          <BuyPackageButton child={child} isPrimary />
        </EmptyMessage>
      </Card>
    );
  }

  const sorted = sortBy(memberships, ['validTo']);
  const usable = sorted.filter(membership => hasUsableClasses(membership, today));
  return (
    <>
      {(usable.length > 0 ? usable : sorted.slice(-1)).map(membership => (
        <MembershipCard
          key={membership.id}
          membership={membership}
          child={child}
          bookedCount={coverage.bookedCounts.get(membership.id) ?? 0}
        />
      ))}
      <Button
        icon="autorenew"
        label={t('membership.renew')}
        onPress={() => navigation.navigate('BuyPackage', { childId: child.id })}
      />
    </>
  );
}
