import type { Failure } from './useAction';
import { useLocalization } from './useLocalization';

/** Returns the sentence for `failure`, followed by when to try again if the server said so. */
export function useFailureText(failure: Failure | null): string | undefined {
  const { t, formatDuration } = useLocalization();
  if (!failure) return undefined;
  const sentence = t(`refusal.${failure.reason}`);
  if (!failure.retryAfterSeconds) return sentence;
  return `${sentence} ${t('common.tryAgainIn', { duration: formatDuration(failure.retryAfterSeconds) })}`;
}
