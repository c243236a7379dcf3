import { StyleSheet } from 'react-native';
import type { Package } from '../../../domain/membership/membership';
import { getPricePerClass } from '../../../domain/payment/invoice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectNow } from '../../store/selectors/device';
import { colors, space } from '../../theme';
import { ChoiceRow, Column, Fact, Row, Text } from '../ui';
import { describeValidity } from './describeValidity';

interface Props {
  membershipPackage: Package;
  isSelected: boolean;
  onPress: () => void;
}

export function PackageRow({ membershipPackage, isSelected, onPress }: Props) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const now = useAppSelector(selectNow);
  const { title, classes, validDays, price } = membershipPackage;

  const classCount = t('payment.classes', { count: classes });
  const pricePerClass = t('payment.pricePerClass', {
    price: formatMoney(getPricePerClass(membershipPackage)),
  });
  const contents = classes > 1 ? `${classCount} · ${pricePerClass}` : classCount;
  const validity = describeValidity(now, validDays, localization);

  return (
    <ChoiceRow
      role="radio"
      label={[title, formatMoney(price), contents, validity].join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Column gap="xxs" isFlexible>
        <Row gap="none" isWrapping style={styles.heading}>
          <Text preset="cardTitle">{title}</Text>
          <Text preset="cardTitle" color={isSelected ? colors.brand : undefined}>
            {formatMoney(price)}
          </Text>
        </Row>
        <Fact icon="ticket-confirmation-outline" text={contents} />
        <Fact icon="calendar-range" text={validity} />
      </Column>
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', columnGap: space.sm },
});
