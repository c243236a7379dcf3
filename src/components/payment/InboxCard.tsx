import type { PropsWithChildren, ReactNode } from 'react';
import { formatPhone } from '../../../domain/auth/phone';
import type { PurchaseContact } from '../../../domain/payment/purchaseContact';
import { useLocalization } from '../../hooks/useLocalization';
import { Card, Column, Fact, Text } from '../ui';
import { LinkButton } from './LinkButton';

interface Props {
  purchase: PurchaseContact & { packageTitle: string };
  amount: number;
  badge: ReactNode;
  actions: ReactNode;
}

/** A request or a payment as staff see it. `children` are further facts. */
export function InboxCard({
  purchase,
  amount,
  badge,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const { t, formatMoney } = useLocalization();
  const { contactName, contactPhone, childName, packageTitle } = purchase;
  const phoneText = formatPhone(contactPhone);
  const name = contactName || phoneText || t('payment.inbox.deletedAccount');

  return (
    <Card>
      <Column gap="xs" align="flex-start">
        <Text role="heading" preset="cardTitle">
          {name}
        </Text>
        {badge}
      </Column>
      <Column gap="sm">
        {childName ? <Fact icon="emoticon-happy-outline" text={childName} /> : null}
        <Fact
          icon="ticket-confirmation-outline"
          text={`${packageTitle} · ${formatMoney(amount)}`}
        />
        {children}
      </Column>
      <Column gap="sm">
        {contactPhone ? (
          <LinkButton
            icon="phone-outline"
            label={phoneText}
            spokenLabel={t('payment.inbox.call', { phone: phoneText })}
            url={`tel:${contactPhone}`}
          />
        ) : null}
        {actions}
      </Column>
    </Card>
  );
}
