import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is closed while it `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
