import { useDispatch } from 'react-redux';
import { SiblingSwitcher } from '../../components/family/ChildChips';
import { NoChildrenMessage } from '../../components/family/NoChildrenMessage';
import { NextClassCard } from '../../components/pass/NextClassCard';
import { PassPager } from '../../components/pass/PassPager';
import { Column, LoadingState, Page } from '../../components/ui';
import { useFullBrightness } from '../../hooks/pass/useFullBrightness';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectChildRecords, selectCurrentChildRecord } from '../../store/selectors/booking';
import { familySlice } from '../../store/slices/familySlice';

export function PassScreen() {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const records = useAppSelector(selectChildRecords);
  const record = useAppSelector(selectCurrentChildRecord);
  const selectChild = (selectedChildId: string) =>
    dispatch(familySlice.setFields({ selectedChildId }));
  useFullBrightness(record !== undefined);

  return (
    <Page title={t('pass.title')} subtitle={t('pass.hint')}>
      {!records && <LoadingState rowCount={1} rowHeight={400} />}
      {records?.length === 0 && <NoChildrenMessage />}
      {records && record && (
        <Column gap="sm">
          <SiblingSwitcher selectedId={record.child.id} onPress={selectChild} />
          <PassPager
            records={records}
            selectedIndex={records.indexOf(record)}
            onSelect={selectChild}
          />
          <NextClassCard childId={record.child.id} />
        </Column>
      )}
    </Page>
  );
}
