import type { WaitlistEntry } from '../../../domain/booking/waitlist';
import { useSession } from '../../hooks/schedule/useSession';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectNow } from '../../store/selectors/device';
import { selectChild } from '../../store/selectors/family';
import { ClassHeading } from '../schedule/ClassHeading';
import { Card } from '../ui';
import { WaitlistControl } from './WaitlistControl';

export function WaitlistCard({ entry }: { entry: WaitlistEntry }) {
  const session = useSession(entry.sessionId);
  const child = useAppSelector(state => selectChild(state, entry.childId));
  const now = useAppSelector(selectNow);
  if (!session || !child || session.start <= now) return null;

  return (
    <Card gap="sm">
      <ClassHeading summary={session} showsDay child={child} />
      <WaitlistControl session={session} child={child} canJoin={false} />
    </Card>
  );
}
