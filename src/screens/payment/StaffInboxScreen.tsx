import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { InboxPaymentList, InboxRequestList } from '../../components/payment/InboxLists';
import { Column, Page, SegmentedControl } from '../../components/ui';
import { useLastSyncText } from '../../hooks/schedule/useLastSyncText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { selectProblemInvoices } from '../../store/selectors/payment';
import {
  flaggedInvoicesListener,
  openRequestsListener,
  unrecordedInvoicesListener,
} from '../../store/slices/paymentSlice';
import { space } from '../../theme';

function appendCount(label: string, count = 0): string {
  return count > 0 ? `${label} (${count})` : label;
}

export function StaffInboxScreen() {
  const { t } = useLocalization();
  const lastSyncText = useLastSyncText();
  const [section, setSection] = useState<'requests' | 'payments'>('requests');
  const requestCount = useAppSelector(state => state.payment.openRequests?.length);
  const problemCount = useAppSelector(selectProblemInvoices).length;
  useListener(openRequestsListener);
  useListener(flaggedInvoicesListener);
  useListener(unrecordedInvoicesListener);

  return (
    <Page title={t('payment.inbox.title')} subtitle={lastSyncText} isScrollable={false}>
      <Column style={styles.sections}>
        <SegmentedControl
          label={t('payment.inbox.title')}
          options={[
            { value: 'requests', label: appendCount(t('staff.requests'), requestCount) },
            { value: 'payments', label: appendCount(t('more.payments'), problemCount) },
          ]}
          value={section}
          onChange={setSection}
        />
      </Column>
      {section === 'requests' ? <InboxRequestList /> : <InboxPaymentList />}
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
