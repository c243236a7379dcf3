import {
  isPayable,
  PROVIDER_NAMES,
  type Invoice,
  type InvoiceState,
} from '../../../domain/payment/invoice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { selectChild } from '../../store/selectors/family';
import { ChildBadge } from '../family/ChildBadge';
import { Card, Column, Fact, IconDisc, Row, Text } from '../ui';
import { describeDuration } from './describeDuration';
import { describeValidity } from './describeValidity';
import { INVOICE_STYLES } from './invoiceStyles';

interface Props {
  invoice: Invoice;
  state: InvoiceState;
}

export function InvoiceSummaryCard({ invoice, state }: Props) {
  const localization = useLocalization();
  const { t, formatMoney, formatDayAndTime } = localization;
  const now = useAppSelector(selectNow);
  const child = useAppSelector(root => selectChild(root, invoice.childId));
  const { paidAt, validDays, provider, holdExpiresAt, expiresAt } = invoice;
  const { icon, colorSet } = INVOICE_STYLES[state];
  const providerName = provider ? PROVIDER_NAMES[provider] : '';
  const remainingHoldMs = (holdExpiresAt ?? now) - now;
  const stateText = t(`payment.states.${state}`);
  useAnnouncement(stateText);

  return (
    <Card gap="lg">
      <Column gap="xs" align="center">
        <IconDisc name={icon} size={56} colorSet={colorSet} />
        <Text preset="cardTitle" color={colorSet.ink} isCentered>
          {stateText}
        </Text>
        <Text preset="pageTitle">{formatMoney(invoice.amount)}</Text>
        <Text preset="detail" isMuted isCentered>
          {t(`payment.hints.${state}`, {
            provider: providerName,
            duration: describeDuration(remainingHoldMs, localization),
          })}
        </Text>
      </Column>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <Text preset="cardTitle">{invoice.packageTitle}</Text>
          {child && <ChildBadge child={child} />}
        </Row>
        <Fact
          icon="ticket-confirmation-outline"
          text={t('payment.classes', { count: invoice.classes })}
        />
        <Fact
          icon="calendar-range"
          text={
            paidAt === null
              ? t('payment.validFromPayment', { days: t('common.days', { count: validDays }) })
              : describeValidity(paidAt, validDays, localization)
          }
        />
        {isPayable(state) && (
          <Fact
            icon="timer-sand"
            text={t('payment.timeLeft', {
              duration: describeDuration(expiresAt - now, localization),
            })}
          />
        )}
        {paidAt !== null && (
          <Fact icon="credit-card-outline" text={`${providerName} · ${formatDayAndTime(paidAt)}`} />
        )}
      </Column>
    </Card>
  );
}
