import { useState } from 'react';
import type { SeriesResult } from '../../../domain/booking/series';
import { addDays, getWeekStart } from '../../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors/device';
import type { FamilySeries } from '../../store/selectors/series';
import { tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { ProgramDisc } from '../schedule/ProgramDisc';
import { Badge, Button, Card, Column, Row, SubmitButton, Text } from '../ui';
import { CancelSeriesDialog } from './CancelSeriesDialog';
import { SeriesDates } from './SeriesDates';

export function SeriesCard({ series }: { series: FamilySeries }) {
  const { t, formatDate, formatWeekday } = useLocalization();
  const { backend } = useServices();
  const today = useAppSelector(selectToday);
  const [isCancelling, setIsCancelling] = useState(false);
  const [addedWeeks, setAddedWeeks] = useState<SeriesResult | null>(null);
  const continuation = useAction(async () =>
    setAddedWeeks(await backend.callFunction('continueSeries', { seriesId: series.id })),
  );
  const weeklyTime = `${formatWeekday(addDays(getWeekStart(today), series.weekday - 1))}, ${series.time}`;
  const description = [series.child.name, series.title, weeklyTime].join(' · ');

  return (
    <Card gap="sm">
      <Row>
        <ProgramDisc programId={series.programId} />
        <Column gap="none" isFlexible>
          <Text preset="cardTitle">{series.title}</Text>
          <Text preset="detail">{weeklyTime}</Text>
        </Column>
      </Row>
      <Row gap="xs" isWrapping>
        <ChildBadge child={series.child} />
        <Badge
          icon="repeat"
          label={t('booking.untilDate', { date: formatDate(series.until) })}
          colorSet={tones.neutral}
        />
      </Row>
      {addedWeeks && <SeriesDates result={addedWeeks} />}
      {series.continuableUntil !== undefined && (
        <SubmitButton
          isCompact
          label={t('booking.continueUntil', { date: formatDate(series.continuableUntil) })}
          action={continuation}
        />
      )}
      {series.until >= today && (
        <Button
          variant="danger"
          isCompact
          label={t('booking.stopSeries')}
          spokenLabel={`${t('booking.stopSeries')}, ${description}`}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelSeriesDialog
          series={series}
          description={description}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Card>
  );
}
