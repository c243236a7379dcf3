import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog } from '../ui';
import type { ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  functionName: 'cancelInvoice' | 'refundInvoice' | 'resolveInvoiceFlag';
  invoiceId: string;
  title: string;
  message: string;
  dismissLabel?: string;
}

/** Calls `functionName` on the invoice after the user confirms a dialog with `title` and `message`. */
export function InvoiceActionButton({
  functionName,
  invoiceId,
  label,
  variant = 'plain',
  ...dialogProps
}: Props) {
  const { backend } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useAction(async () => {
    await backend.callFunction(functionName, { invoiceId });
    setIsConfirming(false);
  });

  function openDialog() {
    submission.clearFailure();
    setIsConfirming(true);
  }

  return (
    <>
      <Button isCompact variant={variant} label={label} onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          confirmLabel={label}
          onConfirm={submission}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
