import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { getInvoiceState, type Invoice } from '../../../domain/payment/invoice';
import type { PurchaseRequest } from '../../../domain/payment/purchaseRequest';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { selectChild } from '../../store/selectors/family';
import { colors, tones } from '../../theme';
import { ChildBadge } from '../family/ChildBadge';
import { Badge, Card, Column, Fact, Icon, Row, Text, Touchable } from '../ui';
import { INVOICE_STYLES } from './invoiceStyles';

interface Props {
  purchase: Invoice | PurchaseRequest;
}

interface SummaryProps extends Props {
  amount: number;
  status: ComponentProps<typeof Badge>;
}

function PurchaseSummary({ purchase, amount, status }: SummaryProps) {
  const { formatMoney, formatDayAndTime } = useLocalization();
  const child = useAppSelector(state => selectChild(state, purchase.childId));
  return (
    <Column gap="xs" isFlexible>
      <Text preset="cardTitle">{`${purchase.packageTitle} · ${formatMoney(amount)}`}</Text>
      <Text preset="detail" isMuted>
        {formatDayAndTime(purchase.createdAt)}
      </Text>
      <Row gap="sm" isWrapping>
        <Badge {...status} />
        {child && <ChildBadge child={child} />}
      </Row>
    </Column>
  );
}

function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { t, formatMoney, formatDayAndTime } = useLocalization();
  const navigation = useNavigation();
  const state = useAppSelector(root => getInvoiceState(invoice, selectNow(root)));
  const { id, packageTitle, amount, childName, createdAt } = invoice;
  const stateText = t(`payment.states.${state}`);

  return (
    <Touchable
      label={[
        packageTitle,
        stateText,
        formatMoney(amount),
        childName,
        formatDayAndTime(createdAt),
      ].join(', ')}
      onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
    >
      <Card>
        <Row>
          <PurchaseSummary
            purchase={invoice}
            amount={amount}
            status={{ ...INVOICE_STYLES[state], label: stateText }}
          />
          <Icon name="chevron-right" color={colors.control} />
        </Row>
      </Card>
    </Touchable>
  );
}

function RequestCard({ request }: { request: PurchaseRequest }) {
  const { t } = useLocalization();
  const status =
    request.status === 'open'
      ? { label: t('payment.requestOpen'), colorSet: tones.warning }
      : { label: t('payment.requestDone'), colorSet: tones.info };
  return (
    <Card>
      <Row>
        <PurchaseSummary
          purchase={request}
          amount={request.price}
          status={{ ...status, icon: 'face-agent' }}
        />
      </Row>
      {request.staffNote ? <Fact icon="message-text-outline" text={request.staffNote} /> : null}
    </Card>
  );
}

/** One of the family's invoices or requests to a manager. */
export function PurchaseCard({ purchase }: Props) {
  return 'amount' in purchase ? (
    <InvoiceCard invoice={purchase} />
  ) : (
    <RequestCard request={purchase} />
  );
}
