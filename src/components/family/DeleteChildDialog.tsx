import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { isUpcoming } from '../../../domain/booking/booking';
import { hasUsableClasses } from '../../../domain/membership/membership';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { FamilyRecord } from '../../store/selectors/booking';
import { selectNow, selectToday } from '../../store/selectors/device';
import { Button, Callout, ConfirmDialog, Sheet } from '../ui';

interface Props {
  record: FamilyRecord;
  onClose: () => void;
}

export function DeleteChildDialog({ record: { child, bookings, memberships }, onClose }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const deletion = useAction(() => backend.callFunction('deleteChild', { childId: child.id }));
  const title = t('family.deleteTitle', { name: child.name });

  function openBookings() {
    onClose();
    navigation.navigate('Bookings', { childId: child.id });
  }

  if (bookings.some(booking => isUpcoming(booking, now))) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('booking.myBookings')} onPress={openBookings} />}
      >
        <Callout tone="warning" text={t('refusal.child_has_bookings')} />
      </Sheet>
    );
  }

  const unusedCount = sumBy(memberships, membership =>
    hasUsableClasses(membership, today) ? membership.remaining : 0,
  );
  return (
    <ConfirmDialog
      title={title}
      message={t('family.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deletion}
      onDismiss={onClose}
    >
      {unusedCount > 0 && (
        <Callout tone="warning" text={t('family.unusedClasses', { count: unusedCount })} />
      )}
    </ConfirmDialog>
  );
}
