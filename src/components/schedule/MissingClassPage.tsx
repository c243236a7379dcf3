import { useLocalization } from '../../hooks/useLocalization';
import { EmptyMessage, LoadingState, Page } from '../ui';

/** Stands in for the page of a class that has not loaded yet or no longer exists. */
export function MissingClassPage({ isLoading }: { isLoading: boolean }) {
  const { t } = useLocalization();
  return (
    <Page title={t('booking.class')}>
      {isLoading ? (
        <LoadingState rowCount={2} rowHeight={200} />
      ) : (
        <EmptyMessage icon="calendar-remove-outline" title={t('refusal.class_not_found')} />
      )}
    </Page>
  );
}
