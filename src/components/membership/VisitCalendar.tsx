import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { Booking } from '../../../domain/booking/booking';
import {
  addDays,
  getCenterDay,
  getWeekStart,
  type Month,
} from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { colors, radii } from '../../theme';
import { Row, Text } from '../ui';

const DAY_SIZE = 30;

function WeekdayHeader() {
  const { formatShortWeekday } = useLocalization();
  const monday = getWeekStart(useAppSelector(selectToday));
  return (
    <Row gap="none">
      {range(7).map(offset => (
        <Text
          key={offset}
          preset="caption"
          allowFontScaling={false}
          isMuted
          isCentered
          style={styles.weekday}
        >
          {formatShortWeekday(addDays(monday, offset))}
        </Text>
      ))}
    </Row>
  );
}

/** A day with an attended class is filled with `marking.color`; one with only missed classes is ringed. */
function CalendarDay({
  date,
  marking,
}: {
  date?: DateData;
  marking?: { color?: string };
}) {
  const isToday = useAppSelector(
    state => selectToday(state) === date?.dateString,
  );
  const markStyle =
    marking &&
    (marking.color ? { backgroundColor: marking.color } : styles.missed);
  return (
    <View style={[styles.day, markStyle]}>
      <Text
        preset={marking || isToday ? 'label' : 'detail'}
        color={isToday && !marking ? colors.brand : colors.text}
        allowFontScaling={false}
      >
        {date?.day}
      </Text>
    </View>
  );
}

interface Props {
  month: Month;
  visits: readonly Booking[];
  color: string;
}

/** Hidden from screen readers, which get the same visits as a list. */
export function VisitCalendar({ month, visits, color }: Props) {
  const attended = visits.filter(visit => visit.status === 'attended');
  const markedDates = Object.fromEntries([
    ...visits.map(visit => [getCenterDay(visit.start), {}] as const),
    ...attended.map(visit => [getCenterDay(visit.start), { color }] as const),
  ]);
  return (
    <View aria-hidden>
      <Calendar
        key={month}
        initialDate={`${month}-15`}
        firstDay={1}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={{ weekVerticalMargin: 3 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  missed: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
});
