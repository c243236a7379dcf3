import type { Failure } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureText } from '../../hooks/useFailureText';
import { Callout } from './Callout';

export function FailureMessage({ failure }: { failure: Failure | null }) {
  const text = useFailureText(failure);
  useAnnouncement(text);
  return text ? <Callout tone="danger" text={text} /> : null;
}
