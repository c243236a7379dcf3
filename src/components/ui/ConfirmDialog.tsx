import type { PropsWithChildren } from 'react';
import type { Action } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  /** An `Action` if confirming needs the server, or a plain callback if it does not. */
  onConfirm: Action | (() => void);
  onDismiss: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useLocalization();
  const footer = (
    <>
      {typeof onConfirm === 'function' ? (
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      ) : (
        <SubmitButton variant="danger" label={confirmLabel} action={onConfirm} />
      )}
      <Button variant="plain" label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
    </>
  );
  return (
    <Sheet title={title} onClose={onDismiss} footer={footer}>
      <Text isMuted>{message}</Text>
      {children}
    </Sheet>
  );
}
