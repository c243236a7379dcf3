import type { Package } from '../../../domain/membership/membership';
import { useInvoiceCreation } from '../../hooks/payment/useInvoiceCreation';
import { useInvoiceLinks } from '../../hooks/payment/useInvoiceLinks';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { colors } from '../../theme';
import { Column, SubmitButton, Text } from '../ui';
import { AskManagerButton } from './AskManagerButton';
import { CheckoutButtons } from './CheckoutButtons';

interface Props {
  childId: string;
  membershipPackage: Package;
}

export function PurchaseCheckout({ childId, membershipPackage }: Props) {
  const { id, title, price } = membershipPackage;
  const { formatMoney } = useLocalization();
  const { openCheckout } = useInvoiceLinks();
  const createInvoice = useInvoiceCreation(childId, id);
  return (
    <>
      <Text preset="cardTitle" isCentered>{`${title} · ${formatMoney(price)}`}</Text>
      <CheckoutButtons onPay={provider => createInvoice(links => openCheckout(links, provider))} />
    </>
  );
}

export function OtherPaymentOptions({ childId, membershipPackage }: Props) {
  const { id, title: packageTitle, price: amount } = membershipPackage;
  const { t } = useLocalization();
  const { sharePayLink } = useInvoiceLinks();
  const createInvoice = useInvoiceCreation(childId, id);
  const sharing = useAction(() =>
    createInvoice(({ payLink }) => sharePayLink({ payLink, packageTitle, amount })),
  );
  return (
    <Column gap="sm">
      <Text role="heading" preset="overline" color={colors.brand}>
        {t('payment.otherWays')}
      </Text>
      <AskManagerButton childId={childId} packageId={id} />
      <SubmitButton
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t('payment.share')}
        action={sharing}
      />
    </Column>
  );
}
