import { ClassBookingPage } from '../../components/booking/ClassBookingPage';
import { EmptyMessage, LoadingState, Page } from '../../components/ui';
import { useSession } from '../../hooks/schedule/useSession';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildRecords } from '../../store/selectors/booking';

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>) {
  const { sessionId, childId } = route.params;
  const { t } = useLocalization();
  const session = useSession(sessionId);
  const records = useAppSelector(selectChildRecords);

  if (session && records)
    return (
      <ClassBookingPage
        key={sessionId}
        session={session}
        records={records}
        preferredChildId={childId}
      />
    );
  return (
    <Page title={t('booking.class')}>
      {session === null ? (
        <EmptyMessage
          icon="calendar-remove-outline"
          title={t('refusal.class_not_found')}
        />
      ) : (
        <LoadingState rowCount={2} rowHeight={200} />
      )}
    </Page>
  );
}
