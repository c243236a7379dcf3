import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { PassCheck } from '../../../domain/pass/passCheck';
import { PassCheckCard } from '../../components/staff/PassCheckCard';
import { ScannerField } from '../../components/staff/ScannerField';
import { ScannerView } from '../../components/staff/ScannerView';
import {
  Button,
  Callout,
  FailureMessage,
  LoadingState,
  Page,
  SegmentedControl,
} from '../../components/ui';
import { useLastSyncText } from '../../hooks/schedule/useLastSyncText';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectIsOffline } from '../../store/selectors/device';
import { preferencesSlice } from '../../store/slices/preferencesSlice';

export function CheckInScreen() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const dispatch = useDispatch();
  const lastSyncText = useLastSyncText();
  const isOffline = useAppSelector(selectIsOffline);
  const passReader = useAppSelector(state => state.preferences.passReader);
  const [scan, setScan] = useState<{ token: string; check: PassCheck } | null>(null);

  const checking = useAction(async (token: string) => {
    setScan(null);
    setScan({ token, check: await backend.callFunction('checkPass', { token }) });
  });
  // Shows the classes left after the visit, unless the next pass has been scanned meanwhile.
  const rechecking = useAction(async (token: string) => {
    const check = await backend.callFunction('checkPass', { token });
    setScan(current => (current?.token === token ? { token, check } : current));
  });

  function startNextScan() {
    setScan(null);
    checking.clearFailure();
  }

  const hasAnswer = scan !== null || checking.failure !== null;
  const isCamera = passReader === 'camera';
  return (
    <Page
      title={t('staff.checkIn')}
      subtitle={lastSyncText}
      footer={
        isCamera &&
        hasAnswer && (
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('staff.scanNext')}
            onPress={startNextScan}
          />
        )
      }
    >
      <SegmentedControl
        label={t('staff.checkIn')}
        options={[
          { value: 'camera', label: t('staff.camera') },
          { value: 'scanner', label: t('staff.scanner') },
        ]}
        value={passReader}
        onChange={value => dispatch(preferencesSlice.setFields({ passReader: value }))}
      />
      {isOffline && <Callout tone="warning" text={t('common.needsConnection')} />}
      {!isOffline && !isCamera && <ScannerField onScan={checking.run} />}
      {!isOffline && isCamera && !hasAnswer && !checking.isRunning && (
        <ScannerView onScan={checking.run} />
      )}
      {checking.isRunning && <LoadingState rowCount={1} rowHeight={220} />}
      <FailureMessage failure={checking.failure} />
      {scan && <PassCheckCard check={scan.check} onCheckedIn={() => rechecking.run(scan.token)} />}
    </Page>
  );
}
