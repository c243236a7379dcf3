import { useRef, useState } from 'react';
import { Refusal, type RefusalReason } from '../../domain/refusal';
import { NoAnswerError } from '../services/noAnswerError';

export interface Failure {
  reason: RefusalReason | 'no_answer' | 'unexpected';
  retryAfterSeconds?: number;
}

export interface Action<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier run is in progress. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
  clearFailure: () => void;
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return error;
  if (error instanceof NoAnswerError) return { reason: 'no_answer' };
  console.error(error);
  return { reason: 'unexpected' };
}

/** Tracks the progress and the failure of an asynchronous `task` that the user starts. */
export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // A second tap can arrive before the render that reflects `isRunning`.
  const isLocked = useRef(false);

  function run(...args: Arguments) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setFailure(null);
    task(...args)
      .catch(error => setFailure(toFailure(error)))
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning, failure, clearFailure: () => setFailure(null) };
}
