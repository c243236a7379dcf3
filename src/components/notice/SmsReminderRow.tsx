import { useState } from 'react';
import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFailureText } from '../../hooks/useFailureText';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectIsOffline } from '../../store/selectors/device';
import { SwitchRow } from '../ui';

export function SmsReminderRow() {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const isOffline = useAppSelector(selectIsOffline);
  const savedValue = useAppSelector(state => state.family.profile?.hasSmsReminders ?? false);
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const saving = useAction((hasSmsReminders: boolean) => {
    setRequestedValue(hasSmsReminders);
    return backend.saveProfile(uid, { hasSmsReminders });
  });
  const failureText = useFailureText(saving.failure);

  return (
    <SwitchRow
      icon="message-text-clock-outline"
      title={t('notice.smsReminders')}
      subtitle={failureText ?? t(isOffline ? 'common.needsConnection' : 'notice.smsRemindersHint')}
      value={saving.isRunning ? requestedValue : savedValue}
      isDisabled={isOffline}
      onChange={saving.run}
    />
  );
}
