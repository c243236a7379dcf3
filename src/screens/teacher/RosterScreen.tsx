import { MaterialsSection } from '../../components/material/MaterialsSection';
import { ClassHeading } from '../../components/schedule/ClassHeading';
import { MissingClassPage } from '../../components/schedule/MissingClassPage';
import { AttendeeList } from '../../components/teacher/AttendeeList';
import { Callout, Card, Page } from '../../components/ui';
import { useSession } from '../../hooks/schedule/useSession';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';

export function RosterScreen({ route }: ScreenProps<'Roster'>) {
  const { t } = useLocalization();
  const session = useSession(route.params.sessionId);
  if (!session) return <MissingClassPage isLoading={session === undefined} />;

  return (
    <Page title={t('booking.class')}>
      <Card>
        <ClassHeading summary={session} showsDay />
        {session.isCancelled && <Callout tone="warning" text={t('refusal.class_cancelled')} />}
      </Card>
      <AttendeeList session={session} />
      <MaterialsSection sessionId={session.id} />
    </Page>
  );
}
