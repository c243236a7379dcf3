import type { FunctionInput } from '../../../domain/contract';
import { useFamilyPurchases } from '../../hooks/payment/useFamilyPurchases';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Callout, SubmitButton } from '../ui';

/** Becomes a confirmation while the child has an open request for the package. */
export function AskManagerButton({ childId, packageId }: FunctionInput<'requestPurchase'>) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const isRequested = useFamilyPurchases().requests.some(
    request =>
      request.status === 'open' && request.childId === childId && request.packageId === packageId,
  );
  const submission = useAction(() =>
    backend.callFunction('requestPurchase', { childId, packageId }),
  );
  useAnnouncement(isRequested ? t('payment.requestSent') : undefined);

  if (isRequested) return <Callout tone="success" text={t('payment.requestSent')} />;
  return (
    <SubmitButton
      variant="secondary"
      isCompact
      icon="face-agent"
      label={t('payment.askManager')}
      action={submission}
    />
  );
}
