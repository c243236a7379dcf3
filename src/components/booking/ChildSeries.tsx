import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectFamilySeries } from '../../store/selectors/series';
import { Section } from '../ui';
import { SeriesCard } from './SeriesCard';

/** A child's weekly bookings, each with the offer to continue it after a renewal. */
export function ChildSeries({ childId }: { childId: string }) {
  const { t } = useLocalization();
  const seriesList = useAppSelector(selectFamilySeries).filter(
    series => series.childId === childId,
  );
  if (seriesList.length === 0) return null;
  return (
    <Section title={t('booking.everyWeek')}>
      {seriesList.map(series => (
        <SeriesCard key={series.id} series={series} />
      ))}
    </Section>
  );
}
