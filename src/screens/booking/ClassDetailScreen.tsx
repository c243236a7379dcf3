import { ClassBookingPage } from '../../components/booking/ClassBookingPage';
import { MissingClassPage } from '../../components/schedule/MissingClassPage';
import { useSession } from '../../hooks/schedule/useSession';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildRecords } from '../../store/selectors/booking';

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>) {
  const { sessionId, childId } = route.params;
  const session = useSession(sessionId);
  const records = useAppSelector(selectChildRecords);

  if (!session || !records) return <MissingClassPage isLoading={session !== null} />;

  return (
    <ClassBookingPage
      key={sessionId}
      session={session}
      records={records}
      preferredChildId={childId}
    />
  );
}
