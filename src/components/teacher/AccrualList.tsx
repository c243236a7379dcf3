import { StyleSheet } from 'react-native';
import type { Month } from '../../../domain/time';
import { useUid } from '../../hooks/auth/useUid';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import { readCache } from '../../store/defineSlice';
import { accrualsListener } from '../../store/slices/teacherSlice';
import { colors, space } from '../../theme';
import { Column, EmptyMessage, ListGroup, LoadingState, Row, ShowEarlierButton, Text } from '../ui';

const PAGE_SIZE = 20;

export function AccrualList({ month }: { month: Month }) {
  const { t, formatDayAndTime, formatMoney } = useLocalization();
  const uid = useUid();
  const paging = usePaging(PAGE_SIZE);
  const accruals = useAppSelector(state => readCache(state.teacher.accrualsByMonth, month));
  useListener(accrualsListener, { uid, month, maxCount: paging.maxCount });

  if (!accruals) return <LoadingState rowHeight={56} />;
  if (accruals.length === 0) {
    return (
      <EmptyMessage
        icon="wallet-outline"
        title={t('teacher.noAccruals')}
        hint={t('teacher.noAccrualsHint')}
      />
    );
  }
  return (
    <>
      <ListGroup title={t('teacher.accruals')}>
        {accruals.map(({ id, title, amount, accruedAt }) => (
          <Row key={id} gap="sm" isWrapping style={styles.row}>
            <Column gap="none" style={styles.description}>
              <Text>{title}</Text>
              <Text preset="caption" isMuted>
                {formatDayAndTime(accruedAt)}
              </Text>
            </Column>
            <Text preset="label" color={amount < 0 ? colors.danger : colors.text}>
              {formatMoney(amount)}
            </Text>
          </Row>
        ))}
      </ListGroup>
      <ShowEarlierButton paging={paging} loadedCount={accruals.length} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  description: { flexGrow: 1, flexShrink: 1 },
});
