import { partition } from 'es-toolkit';
import type { SeriesOccurrence, SeriesResult } from '../../../domain/booking/series';
import { getCenterDay } from '../../../domain/time';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, tones, type ColorSet } from '../../theme';
import { Badge, Column, Fact, Row, Text } from '../ui';

interface GroupProps {
  title: string;
  occurrences: readonly SeriesOccurrence[];
  colorSet: ColorSet;
}

function DateGroup({ title, occurrences, colorSet }: GroupProps) {
  const { formatDate } = useLocalization();
  if (occurrences.length === 0) return null;
  return (
    <Column gap="xs">
      <Text preset="label" color={colorSet.ink}>{`${title}: ${occurrences.length}`}</Text>
      <Row gap="xs" isWrapping>
        {occurrences.map(({ sessionId, start }) => (
          <Badge key={sessionId} label={formatDate(getCenterDay(start))} colorSet={colorSet} />
        ))}
      </Row>
    </Column>
  );
}

/** The weeks of a series, before or after booking: covered, in need of a renewal, and skipped with the reason. */
export function SeriesDates({ result: { booked, skipped } }: { result: SeriesResult }) {
  const { t, formatDate } = useLocalization();
  const [uncovered, covered] = partition(booked, week => week.needsRenewal);
  return (
    <Column>
      <DateGroup title={t('booking.covered')} occurrences={covered} colorSet={tones.success} />
      <DateGroup
        title={t('booking.needsRenewal')}
        occurrences={uncovered}
        colorSet={tones.warning}
      />
      {uncovered.length > 0 && (
        <Text preset="caption" isMuted>
          {t('booking.renewalRule')}
        </Text>
      )}
      {skipped.length > 0 && (
        <Column gap="xs">
          <Text
            preset="label"
            color={colors.danger}
          >{`${t('booking.skipped')}: ${skipped.length}`}</Text>
          {skipped.map(({ sessionId, start, reason }) => (
            <Fact
              key={sessionId}
              icon="calendar-remove-outline"
              text={`${formatDate(getCenterDay(start))} · ${t(`booking.ineligibility.${reason}`)}`}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}
