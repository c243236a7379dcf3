import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { checkMoveEligibility } from '../../../domain/booking/move';
import { SCHEDULE_DAY_COUNT, type ClassSession } from '../../../domain/schedule/session';
import { addDays, getCenterDay } from '../../../domain/time';
import { MoveSheet } from '../../components/booking/MoveSheet';
import { DayStrip } from '../../components/schedule/DayStrip';
import { SessionCard } from '../../components/schedule/SessionCard';
import { Button, EmptyMessage, ItemList, LoadingState, Page } from '../../components/ui';
import { useDaySessions } from '../../hooks/schedule/useDaySessions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildRecord, selectStoredBooking } from '../../store/selectors/booking';
import { selectNow, selectToday } from '../../store/selectors/device';

type MoveTarget = ClassSession & { needsRenewal: boolean };

export function MoveBookingScreen({ navigation, route }: ScreenProps<'MoveBooking'>) {
  const { t, formatDayAndTime } = useLocalization();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const booking = useAppSelector(state => selectStoredBooking(state, route.params.bookingId));
  const record = useAppSelector(state => selectChildRecord(state, booking?.childId));
  const [day, setDay] = useState(booking ? getCenterDay(booking.start) : today);
  const [target, setTarget] = useState<MoveTarget | null>(null);
  const sessions = useDaySessions(day);

  const targets = sortBy(sessions ?? [], ['start']).flatMap((session): MoveTarget[] => {
    const eligibility = booking && record && checkMoveEligibility(record, booking, session, now);
    return eligibility?.outcome === 'eligible'
      ? [{ ...session, needsRenewal: eligibility.needsRenewal }]
      : [];
  });
  const emptyContent = (
    <EmptyMessage icon="calendar-search" title={t('booking.noMoveTargets')}>
      <Button
        variant="secondary"
        isCompact
        label={t('schedule.nextDay')}
        onPress={() => setDay(addDays(day, 1))}
      />
    </EmptyMessage>
  );

  function leaveScreen() {
    setTarget(null);
    navigation.goBack();
  }

  return (
    <Page
      title={t('booking.chooseNewClass')}
      subtitle={booking && record && `${record.child.name} · ${formatDayAndTime(booking.start)}`}
      isScrollable={false}
    >
      <DayStrip
        firstDay={today}
        dayCount={SCHEDULE_DAY_COUNT}
        selectedDay={day}
        onSelect={setDay}
      />
      <ItemList
        data={targets}
        ListEmptyComponent={sessions ? emptyContent : <LoadingState />}
        renderItem={({ item }) => <SessionCard session={item} onPress={() => setTarget(item)} />}
      />
      {booking && target && (
        <MoveSheet
          booking={booking}
          target={target}
          needsRenewal={target.needsRenewal}
          onMoved={leaveScreen}
          onClose={() => setTarget(null)}
        />
      )}
    </Page>
  );
}
