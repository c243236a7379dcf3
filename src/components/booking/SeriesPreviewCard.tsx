import { getMaxSeriesEnd } from '../../../domain/booking/series';
import type { Day } from '../../../domain/time';
import type { BookingForm } from '../../hooks/booking/useBookingForm';
import { useLocalization } from '../../hooks/useLocalization';
import { ChildBadge } from '../family/ChildBadge';
import { Card, Column, DateField, LoadingState, Row } from '../ui';
import { SeriesDates } from './SeriesDates';

interface Props {
  form: BookingForm;
  firstDay: Day;
}

export function SeriesPreviewCard({ form, firstDay }: Props) {
  const { t } = useLocalization();
  return (
    <Card gap="lg">
      <DateField
        label={t('booking.until')}
        icon="calendar-end"
        hint={t('booking.untilHint')}
        value={form.until}
        minDay={firstDay}
        maxDay={getMaxSeriesEnd(firstDay)}
        onChange={form.setUntil}
      />
      {form.selected.map(({ record: { child }, plan }) => (
        <Column key={child.id} gap="sm">
          <Row>
            <ChildBadge child={child} />
          </Row>
          {plan ? (
            <SeriesDates result={plan} />
          ) : (
            <LoadingState rowCount={2} columnCount={3} rowHeight={24} />
          )}
        </Column>
      ))}
    </Card>
  );
}
