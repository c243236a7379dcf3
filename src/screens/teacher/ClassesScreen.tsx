import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { addDays, type Day } from '../../../domain/time';
import { DayStrip } from '../../components/schedule/DayStrip';
import { EmptyDay } from '../../components/schedule/EmptyDay';
import { ClassCard } from '../../components/teacher/ClassCard';
import { FailureMessage, IconButton, ItemList, Page } from '../../components/ui';
import { useUid } from '../../hooks/auth/useUid';
import { useDaySessions } from '../../hooks/schedule/useDaySessions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import { selectToday } from '../../store/selectors/device';
import { selectAppView } from '../../store/selectors/role';

const DAYS_EACH_WAY = 90;

/** A teacher's own classes, or every class for staff. */
export function ClassesScreen() {
  const { t, formatWeekday, formatDate } = useLocalization();
  const uid = useUid();
  const isStaff = useAppSelector(selectAppView) === 'staff';
  const today = useAppSelector(selectToday);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = chosenDay ?? today;
  const sessions = useDaySessions(day)?.filter(session => isStaff || session.teacherId === uid);
  const refresh = useRefresh();

  return (
    <Page
      title={t(isStaff ? 'more.classes' : 'teacher.myClasses')}
      subtitle={`${formatWeekday(day)}, ${formatDate(day)}`}
      headerActions={
        day !== today && (
          <IconButton
            icon="calendar-today"
            label={t('schedule.goToToday')}
            onPress={() => setChosenDay(null)}
          />
        )
      }
      isScrollable={false}
    >
      <DayStrip
        firstDay={addDays(today, -DAYS_EACH_WAY)}
        dayCount={2 * DAYS_EACH_WAY + 1}
        selectedDay={day}
        onSelect={setChosenDay}
      />
      <ItemList
        key={day}
        data={sortBy(sessions ?? [], ['start'])}
        refresh={refresh}
        ListHeaderComponent={refresh.failure && <FailureMessage failure={refresh.failure} />}
        ListEmptyComponent={
          <EmptyDay isLoading={!sessions} onNextDay={() => setChosenDay(addDays(day, 1))} />
        }
        renderItem={({ item }) => <ClassCard session={item} />}
      />
    </Page>
  );
}
