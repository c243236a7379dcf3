import { useState } from 'react';
import {
  PAYMENT_PROVIDERS,
  PROVIDER_NAMES,
  type PaymentProvider,
} from '../../../domain/payment/invoice';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { Button, Column, FailureMessage, Row, Text } from '../ui';

interface Props {
  onPay: (provider: PaymentProvider) => Promise<void>;
}

/** One button per provider. They share one action, so two checkouts cannot open at once. */
export function CheckoutButtons({ onPay }: Props) {
  const { t } = useLocalization();
  const isOffline = useAppSelector(selectIsOffline);
  const [chosenProvider, setChosenProvider] = useState<PaymentProvider>();
  const checkout = useAction((provider: PaymentProvider) => {
    setChosenProvider(provider);
    return onPay(provider);
  });

  return (
    <Column gap="sm">
      <FailureMessage failure={checkout.failure} />
      <Row gap="sm" isWrapping>
        {PAYMENT_PROVIDERS.map(provider => (
          <Button
            key={provider}
            isGrowing
            icon="credit-card-outline"
            label={PROVIDER_NAMES[provider]}
            spokenLabel={t('payment.payWith', { provider: PROVIDER_NAMES[provider] })}
            isBusy={checkout.isRunning && chosenProvider === provider}
            isDisabled={isOffline}
            onPress={() => checkout.run(provider)}
          />
        ))}
      </Row>
      {isOffline && (
        <Text preset="caption" isMuted isCentered>
          {t('common.needsConnection')}
        </Text>
      )}
    </Column>
  );
}
