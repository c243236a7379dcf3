import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SCHEDULE_DAY_COUNT } from '../../../domain/schedule/session';
import { addDays } from '../../../domain/time';
import { NextClassBanner } from '../../components/booking/NextClassBanner';
import { InvitationBanner } from '../../components/family/InvitationBanner';
import { RatingPrompt } from '../../components/review/RatingPrompt';
import { DayStrip } from '../../components/schedule/DayStrip';
import { EmptyDay } from '../../components/schedule/EmptyDay';
import { ScheduleGrid } from '../../components/schedule/grid/ScheduleGrid';
import { ScheduleActions } from '../../components/schedule/ScheduleActions';
import { ScheduleFilterBar } from '../../components/schedule/ScheduleFilterBar';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { HorizontalScroll, Column, FailureMessage, Page } from '../../components/ui';
import { useDaySessions } from '../../hooks/schedule/useDaySessions';
import { useScheduleDay } from '../../hooks/schedule/useScheduleDay';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>) {
  const filter = route.params ?? {};
  const { childId } = filter;
  const { t, formatWeekday, formatDate } = useLocalization();
  const { today, day, setChosenDay } = useScheduleDay();
  const rooms = useAppSelector(state => state.schedule.rooms);
  const layout = useAppSelector(state => state.preferences.scheduleLayout);
  const sessions = useDaySessions(day, filter);
  const refresh = useRefresh();

  const openSession = useCallback(
    (sessionId: string) => navigation.navigate('ClassDetail', { sessionId, childId }),
    [navigation, childId],
  );
  const clearFilter = Object.values(filter).some(Boolean)
    ? () => navigation.replaceParams({})
    : undefined;
  const emptyContent = (
    <EmptyDay
      isLoading={!sessions || !rooms}
      isGrid={layout === 'grid'}
      onClearFilter={clearFilter}
      onNextDay={() => setChosenDay(addDays(day, 1))}
    />
  );
  const dayProps = { sessions: sessions ?? [], refresh, emptyContent, onOpenSession: openSession };

  return (
    <Page
      title={t('schedule.title')}
      subtitle={`${formatWeekday(day)}, ${formatDate(day)}`}
      headerActions={
        <ScheduleActions onToday={day === today ? undefined : () => setChosenDay(today)} />
      }
      isScrollable={false}
    >
      <Column style={styles.banners}>
        <HorizontalScroll>
          <InvitationBanner />
          <NextClassBanner />
          <RatingPrompt />
        </HorizontalScroll>
      </Column>
      <DayStrip
        firstDay={today}
        dayCount={SCHEDULE_DAY_COUNT}
        selectedDay={day}
        onSelect={setChosenDay}
      />
      <Column gap="xs" style={styles.filters}>
        <ScheduleFilterBar
          filter={filter}
          onChange={changes => navigation.setParams(changes)}
          onClear={clearFilter}
        />
        <FailureMessage failure={refresh.failure} />
      </Column>
      {layout === 'grid' ? (
        <ScheduleGrid
          {...dayProps}
          rooms={rooms ?? []}
          isToday={day === today}
          filterKey={Object.values(filter).join()}
          onSwipe={direction => setChosenDay(addDays(day, direction))}
        />
      ) : (
        <ScheduleList key={day} {...dayProps} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: space.lg },
  filters: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
