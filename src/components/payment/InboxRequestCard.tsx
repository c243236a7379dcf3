import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  MAX_STAFF_NOTE_LENGTH,
  type PurchaseRequest,
} from '../../../domain/payment/purchaseRequest';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/selectors/device';
import { tones } from '../../theme';
import { Badge, Button, Callout, FormField, Sheet, SubmitButton } from '../ui';
import { describeDuration } from './describeDuration';
import { InboxCard } from './InboxCard';

export function InboxRequestCard({ request }: { request: PurchaseRequest }) {
  const localization = useLocalization();
  const { t } = localization;
  const { backend } = useServices();
  const now = useAppSelector(selectNow);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form outlives the sheet, so closing the sheet loses no text.
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const completion = useAction(() =>
    handleSubmit(async ({ note }) => {
      await backend.callFunction('completePurchaseRequest', { requestId: request.id, note });
      setIsSheetOpen(false);
    })(),
  );

  const validateNote = (note: string) =>
    note.trim().length > MAX_STAFF_NOTE_LENGTH
      ? t('payment.inbox.noteTooLong', { count: MAX_STAFF_NOTE_LENGTH })
      : undefined;
  const duration = describeDuration(now - request.createdAt, localization);
  const actionLabel = t('payment.inbox.markDone');

  return (
    <>
      <InboxCard
        purchase={request}
        amount={request.price}
        badge={
          <Badge
            icon="clock-outline"
            colorSet={tones.warning}
            label={t('payment.inbox.waiting', { duration })}
          />
        }
        actions={
          <Button
            isCompact
            icon="check"
            label={actionLabel}
            spokenLabel={`${actionLabel}, ${request.childName}`}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet
          title={`${request.childName} · ${request.packageTitle}`}
          onClose={() => setIsSheetOpen(false)}
          footer={<SubmitButton label={actionLabel} action={completion} />}
        >
          <Callout tone="info" text={t('payment.inbox.markDoneHint')} />
          <FormField
            control={control}
            name="note"
            icon="message-text-outline"
            label={t('payment.inbox.note')}
            validate={validateNote}
            multiline
          />
        </Sheet>
      )}
    </>
  );
}
