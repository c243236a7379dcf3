import { StyleSheet } from 'react-native';
import { addMonths, type Month } from '../../../domain/time';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  month: Month;
  maxMonth: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({ month, maxMonth, onChange }: Props) {
  const { t, formatMonth } = useLocalization();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text preset="cardTitle" isCentered>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        isDisabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { justifyContent: 'space-between' } });
