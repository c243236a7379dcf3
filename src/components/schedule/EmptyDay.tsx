import { StyleSheet } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { space } from '../../theme';
import { Button, Column, EmptyMessage, LoadingState } from '../ui';

interface Props {
  isLoading: boolean;
  /** Gives the skeleton the shape of the grid instead of a list. */
  isGrid?: boolean;
  /** Omit it while no filter is set. */
  onClearFilter?: () => void;
  onNextDay: () => void;
}

export function EmptyDay({ isLoading, isGrid, onClearFilter, onNextDay }: Props) {
  const { t } = useLocalization();
  if (isLoading && !isGrid) return <LoadingState rowHeight={120} />;
  if (isLoading) {
    return (
      <Column isFlexible style={styles.loading}>
        <LoadingState rowCount={5} columnCount={3} />
      </Column>
    );
  }
  return onClearFilter ? (
    <EmptyMessage icon="magnify" title={t('schedule.noMatch')}>
      <Button variant="secondary" isCompact label={t('schedule.showAll')} onPress={onClearFilter} />
    </EmptyMessage>
  ) : (
    <EmptyMessage icon="weather-sunny" title={t('schedule.noClasses')}>
      <Button variant="secondary" isCompact label={t('schedule.nextDay')} onPress={onNextDay} />
    </EmptyMessage>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.lg } });
