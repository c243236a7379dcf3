import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { SCHEDULE_DAY_COUNT } from '../../../domain/schedule/session';
import { addDays, countDaysBetween, type Day } from '../../../domain/time';
import { readCache } from '../../store/defineSlice';
import type { RootState } from '../../store/rootState';
import { selectNow, selectToday } from '../../store/selectors/device';
import { useAppSelector } from '../useAppSelector';

function selectDefaultDay(state: RootState): Day {
  const today = selectToday(state);
  const sessions = readCache(state.schedule.sessionsByDay, today) ?? [];
  const haveAllEnded = sessions.length > 0 && sessions.every(({ end }) => end <= selectNow(state));
  return haveAllEnded ? addDays(today, 1) : today;
}

/** The day that the schedule shows. Until one is chosen it is today or, after today's last class, tomorrow. */
export function useScheduleDay() {
  const today = useAppSelector(selectToday);
  const defaultDay = useAppSelector(selectDefaultDay);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  // Also moves the selection forward when the app stays open past midnight.
  const dayIndex = clamp(
    countDaysBetween(today, chosenDay ?? defaultDay),
    0,
    SCHEDULE_DAY_COUNT - 1,
  );
  return { today, day: addDays(today, dayIndex), setChosenDay };
}
