import { useSession } from '../../hooks/schedule/useSession';
import { ClassHeading } from '../schedule/ClassHeading';

export function AnnouncedClassHeading({ sessionId }: { sessionId: string }) {
  const session = useSession(sessionId);
  return session ? <ClassHeading summary={session} showsDay /> : null;
}
