import { chunk, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '../../../domain/booking/booking';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getCenterDay,
  getMonth,
  getWeekStart,
  type Day,
  type Month,
} from '../../../domain/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { colors, radii } from '../../theme';
import { Column, Row, Text } from '../ui';

const DAY_SIZE = 30;

/** Returns the whole weeks, Monday first, that contain a day of `month`. */
function listWeeks(month: Month): Day[][] {
  const firstDay = getWeekStart(`${month}-01`);
  const weekCount = Math.ceil(countDaysBetween(firstDay, `${addMonths(month, 1)}-01`) / 7);
  return chunk(
    range(weekCount * 7).map(offset => addDays(firstDay, offset)),
    7,
  );
}

interface Props {
  month: Month;
  visits: readonly Booking[];
  /** Fills a day with an attended class. A day with only missed ones is ringed. */
  color: string;
}

/** Hidden from screen readers, which get the same visits as a list. react-native-calendars would put the bundle over its limit. */
export function VisitCalendar({ month, visits, color }: Props) {
  const { formatShortWeekday } = useLocalization();
  const today = useAppSelector(selectToday);
  const weeks = listWeeks(month);

  function renderDay(day: Day) {
    if (getMonth(day) !== month) return <View key={day} style={styles.day} />;
    const dayVisits = visits.filter(visit => getCenterDay(visit.start) === day);
    const isMarked = dayVisits.length > 0;
    const markStyle = dayVisits.some(visit => visit.status === 'attended')
      ? { backgroundColor: color }
      : styles.missed;
    return (
      <View key={day} style={[styles.day, isMarked && markStyle]}>
        <Text
          preset={isMarked || day === today ? 'label' : 'detail'}
          color={day === today && !isMarked ? colors.brand : colors.text}
          allowFontScaling={false}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
    );
  }

  return (
    <Column gap="xs" aria-hidden>
      <Row gap="none">
        {weeks[0]?.map(day => (
          <Text
            key={day}
            preset="caption"
            allowFontScaling={false}
            isMuted
            isCentered
            style={styles.weekday}
          >
            {formatShortWeekday(day)}
          </Text>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]} gap="none" style={styles.week}>
          {week.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  week: { justifyContent: 'space-around' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  missed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.control },
});
