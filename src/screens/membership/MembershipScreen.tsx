import { useDispatch } from 'react-redux';
import { ChildSeries } from '../../components/booking/ChildSeries';
import { UpcomingBookings } from '../../components/booking/UpcomingBookings';
import { SiblingSwitcher } from '../../components/family/ChildChips';
import { NoChildrenMessage } from '../../components/family/NoChildrenMessage';
import { AttendanceSection } from '../../components/membership/AttendanceSection';
import { ChildMemberships } from '../../components/membership/ChildMemberships';
import { ChildPurchases } from '../../components/payment/ChildPurchases';
import { LoadingState, Page } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useRefresh } from '../../hooks/useRefresh';
import { selectChildRecords, selectCurrentChildRecord } from '../../store/selectors/booking';
import { familySlice } from '../../store/slices/familySlice';

export function MembershipScreen() {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const records = useAppSelector(selectChildRecords);
  const record = useAppSelector(selectCurrentChildRecord);
  const refresh = useRefresh();

  return (
    <Page title={t('membership.title')} refresh={refresh}>
      {!records && <LoadingState rowCount={2} rowHeight={220} />}
      {records?.length === 0 && <NoChildrenMessage />}
      {record && (
        <>
          <SiblingSwitcher
            selectedId={record.child.id}
            onPress={selectedChildId => dispatch(familySlice.setFields({ selectedChildId }))}
          />
          <ChildMemberships record={record} />
          <ChildPurchases childId={record.child.id} />
          <ChildSeries childId={record.child.id} />
          <UpcomingBookings childId={record.child.id} />
          <AttendanceSection record={record} />
        </>
      )}
    </Page>
  );
}
