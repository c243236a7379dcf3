import { useState } from 'react';
import { isLateCancellation } from '../../../domain/booking/cancellation';
import { findSeriesBookingsFrom, type Series } from '../../../domain/booking/series';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectUpcomingBookings } from '../../store/selectors/booking';
import { selectNow, selectToday } from '../../store/selectors/device';
import { Callout, ConfirmDialog, DateField } from '../ui';

interface Props {
  series: Series;
  description: string;
  onClose: () => void;
}

export function CancelSeriesDialog({ series, description, onClose }: Props) {
  const { t, formatDayAndTime } = useLocalization();
  const { backend } = useServices();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const upcoming = useAppSelector(selectUpcomingBookings);
  const [from, setFrom] = useState(today);

  const affected = findSeriesBookingsFrom(upcoming, series.id, from, now);
  const lateBookings = affected.filter(booking => isLateCancellation(booking.start, now));
  const cancellation = useAction(async () => {
    await backend.callFunction('cancelSeries', {
      seriesId: series.id,
      from,
      isFreeExpected: lateBookings.length === 0,
    });
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('booking.stopSeriesTitle')}
      message={description}
      confirmLabel={t('booking.stopSeries')}
      dismissLabel={t('booking.keep')}
      onConfirm={cancellation}
      onDismiss={onClose}
    >
      <DateField
        label={t('booking.cancelFrom')}
        icon="calendar-start"
        value={from}
        minDay={today}
        maxDay={series.until}
        onChange={setFrom}
      />
      <Callout tone="info" text={t('booking.willBeCancelled', { count: affected.length })} />
      {lateBookings.map(({ id, start }) => (
        <Callout
          key={id}
          tone="warning"
          text={`${formatDayAndTime(start)}. ${t('booking.lateWarning')}`}
        />
      ))}
    </ConfirmDialog>
  );
}
