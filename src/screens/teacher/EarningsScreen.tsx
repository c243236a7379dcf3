import { range } from 'es-toolkit';
import { useState } from 'react';
import { addMonths, getMonth } from '../../../domain/time';
import { AccrualList } from '../../components/teacher/AccrualList';
import { EarningsChart } from '../../components/teacher/EarningsChart';
import { Card, LoadingState, MonthStepper, Page, Text } from '../../components/ui';
import { useTeacherSummary } from '../../hooks/teacher/useTeacherSummary';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../store/selectors/device';
import { colors } from '../../theme';

const CHART_MONTH_COUNT = 5;

export function EarningsScreen() {
  const { t, formatMoney } = useLocalization();
  const currentMonth = getMonth(useAppSelector(selectToday));
  const [month, setMonth] = useState(currentMonth);
  const summary = useTeacherSummary();
  const totals = summary?.earningsByMonth ?? {};

  const latestChartStart = addMonths(currentMonth, 1 - CHART_MONTH_COUNT);
  const chartStart = month < latestChartStart ? month : latestChartStart;
  const chartMonths = range(CHART_MONTH_COUNT).map(offset => addMonths(chartStart, offset));

  return (
    <Page title={t('teacher.earnings')}>
      {summary ? (
        <>
          <Card>
            <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
            <Text role="heading" preset="pageTitle" color={colors.brand} isCentered>
              {formatMoney(totals[month] ?? 0)}
            </Text>
            <EarningsChart
              months={chartMonths}
              totals={totals}
              selectedMonth={month}
              onSelect={setMonth}
            />
          </Card>
          <AccrualList key={month} month={month} />
        </>
      ) : (
        <LoadingState rowCount={2} rowHeight={230} />
      )}
    </Page>
  );
}
