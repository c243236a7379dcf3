import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../domain/time';

/** Counts against a deadline, so it stays right after the user leaves to read the SMS. */
export function useCountdown(initialSeconds: number) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * SECOND_MS);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  function restartCountdown(seconds: number) {
    setDeadline(Date.now() + seconds * SECOND_MS);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, restartCountdown };
}
