import { useState } from 'react';
import type { MessageReportStatus } from '../../../domain/message/message';
import { MessageReportCard } from '../../components/message/MessageReportCard';
import {
  EmptyMessage,
  LoadingState,
  Page,
  SegmentedControl,
  ShowEarlierButton,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { usePaging } from '../../hooks/usePaging';
import { readCache } from '../../store/defineSlice';
import { messageReportsListener } from '../../store/slices/messageSlice';

const PAGE_SIZE = 20;
const STATUSES: MessageReportStatus[] = ['open', 'resolved'];

export function MessageReportsScreen() {
  const { t } = useLocalization();
  const [status, setStatus] = useState<MessageReportStatus>('open');
  const paging = usePaging(PAGE_SIZE);
  const reports = useAppSelector(state => readCache(state.message.reportsByStatus, status));
  useListener(messageReportsListener, { status, maxCount: paging.maxCount });

  return (
    <Page title={t('message.reports')}>
      <SegmentedControl
        label={t('message.reports')}
        options={STATUSES.map(value => ({ value, label: t(`message.reportStatuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      {!reports && <LoadingState rowHeight={160} />}
      {reports?.length === 0 && (
        <EmptyMessage
          icon="flag-outline"
          title={t('message.noReports')}
          hint={t('message.noReportsHint')}
        />
      )}
      {reports?.map(report => (
        <MessageReportCard key={report.id} report={report} />
      ))}
      <ShowEarlierButton paging={paging} loadedCount={reports?.length} />
    </Page>
  );
}
