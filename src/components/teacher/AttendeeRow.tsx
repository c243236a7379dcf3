import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AttendanceStatus, RosterEntry } from '../../../domain/teacher/roster';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, radii, sizes, space, tones } from '../../theme';
import { Badge, Column, Fact, FailureMessage, Icon, Row, Text, Touchable } from '../ui';

const MARKS = [
  { status: 'attended', icon: 'check-bold', color: colors.success },
  { status: 'missed', icon: 'close-thick', color: colors.danger },
] as const;

interface Props {
  sessionId: string;
  entry: RosterEntry;
  register: 'open' | 'disabled' | 'hidden';
}

export function AttendeeRow({ sessionId, entry, register }: Props) {
  const { t, formatAge } = useLocalization();
  const { backend } = useServices();
  const [pressedMark, setPressedMark] = useState<AttendanceStatus | null>(null);
  // Pressing the current mark again undoes it.
  const marking = useAction((mark: AttendanceStatus) => {
    setPressedMark(mark);
    return backend.callFunction('markAttendance', {
      sessionId,
      attendeeId: entry.id,
      status: mark === entry.status ? 'booked' : mark,
    });
  });

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="sm">
        <Column gap="xxs" isFlexible>
          <Text preset="cardTitle">{entry.name}</Text>
          <Row gap="xs" isWrapping>
            <Text preset="detail" isMuted>
              {formatAge(entry.ageInMonths)}
            </Text>
            {entry.isFirstVisit && (
              <Badge icon="party-popper" label={t('teacher.firstVisit')} colorSet={tones.brand} />
            )}
            {entry.isRunningLate && entry.status === 'booked' && (
              <Badge icon="run-fast" label={t('booking.runningLate')} colorSet={tones.warning} />
            )}
            {entry.isPending && !marking.isRunning && (
              <Badge icon="timer-sand" label={t('booking.confirming')} colorSet={tones.info} />
            )}
          </Row>
        </Column>
        {register !== 'hidden' &&
          MARKS.map(({ status, icon, color }) => {
            const isChecked = entry.status === status;
            const iconColor = isChecked ? colors.onBrand : colors.control;
            return (
              <Touchable
                key={status}
                role="checkbox"
                aria-checked={isChecked}
                label={`${entry.name}, ${t(`membership.${status}`)}`}
                disabled={register === 'disabled'}
                onPress={() => marking.run(status)}
                style={[styles.mark, isChecked && { backgroundColor: color }]}
              >
                {marking.isRunning && pressedMark === status ? (
                  <ActivityIndicator color={iconColor} aria-hidden />
                ) : (
                  <Icon name={icon} color={iconColor} />
                )}
              </Touchable>
            );
          })}
      </Row>
      {entry.notes !== undefined && <Fact icon="note-text-outline" text={entry.notes} />}
      <FailureMessage failure={marking.failure} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
});
