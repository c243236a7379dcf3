import type { WaitlistEntry } from '../../../domain/booking/waitlist';
import { useSession } from '../../hooks/schedule/useSession';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectNow } from '../../store/selectors/device';
import { selectChild } from '../../store/selectors/family';
import { ChildBadge } from '../family/ChildBadge';
import { ClassHeading } from '../schedule/ClassHeading';
import { Card, Row } from '../ui';
import { WaitlistControl } from './WaitlistControl';

function WaitlistCard({ entry }: { entry: WaitlistEntry }) {
  const session = useSession(entry.sessionId);
  const child = useAppSelector(state => selectChild(state, entry.childId));
  const now = useAppSelector(selectNow);
  if (!session || !child || session.start <= now) return null;

  return (
    <Card gap="sm">
      <ClassHeading summary={session} showsDay />
      <Row>
        <ChildBadge child={child} />
      </Row>
      <WaitlistControl session={session} child={child} canJoin={false} />
    </Card>
  );
}

/** The classes that the family, or only `childId`, is waiting for. */
export function WaitlistSection({ childId }: { childId: string | undefined }) {
  const entries = useAppSelector(state => state.booking.waitlistEntries);
  return entries
    ?.filter(entry => !childId || entry.childId === childId)
    .map(entry => <WaitlistCard key={entry.id} entry={entry} />);
}
