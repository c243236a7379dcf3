import { Card, LoadingState, Page, Text } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import { packagesListener } from '../../store/slices/membershipSlice';

export function BuyPackageScreen() {
  const { t, formatMoney } = useLocalization();
  const packages = useAppSelector(state => state.membership.packages);
  useListener(packagesListener);

  return (
    <Page title={t('membership.buy')}>
      {!packages && <LoadingState />}
      {packages?.map(({ id, title, price }) => (
        <Card key={id} gap="xs">
          <Text preset="cardTitle">{title}</Text>
          <Text isMuted>{formatMoney(price)}</Text>
        </Card>
      ))}
    </Page>
  );
}
