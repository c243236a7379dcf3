import { useState } from 'react';
import { SiblingSwitcher } from '../../components/family/ChildChips';
import { PackageRow } from '../../components/payment/PackageRow';
import { OtherPaymentOptions, PurchaseCheckout } from '../../components/payment/PurchaseActions';
import { EmptyMessage, ListGroup, LoadingState, Page } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListener } from '../../hooks/useListener';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectChild } from '../../store/selectors/family';
import { selectSuggestedPackage } from '../../store/selectors/payment';
import { packagesListener } from '../../store/slices/membershipSlice';

export function BuyPackageScreen({ route }: ScreenProps<'BuyPackage'>) {
  const { t } = useLocalization();
  const [childId, setChildId] = useState(route.params.childId);
  const [chosenPackageId, setChosenPackageId] = useState<string>();
  const child = useAppSelector(state => selectChild(state, childId));
  const packages = useAppSelector(state => state.membership.packages);
  const suggestedPackage = useAppSelector(state => selectSuggestedPackage(state, childId));
  useListener(packagesListener);

  const membershipPackage = packages?.find(({ id }) => id === chosenPackageId) ?? suggestedPackage;
  const purchase = membershipPackage && { childId, membershipPackage };

  return (
    <Page
      title={t('membership.buy')}
      subtitle={child?.name}
      footer={purchase && <PurchaseCheckout {...purchase} />}
    >
      {!packages && <LoadingState />}
      {packages?.length === 0 && (
        <EmptyMessage
          icon="ticket-confirmation-outline"
          title={t('payment.noPackages')}
          hint={t('payment.noPackagesHint')}
        />
      )}
      {purchase && (
        <>
          <SiblingSwitcher selectedId={childId} onPress={setChildId} />
          <ListGroup title={t('payment.packages')}>
            {packages?.map(offered => (
              <PackageRow
                key={offered.id}
                membershipPackage={offered}
                isSelected={offered === membershipPackage}
                onPress={() => setChosenPackageId(offered.id)}
              />
            ))}
          </ListGroup>
          <OtherPaymentOptions {...purchase} />
        </>
      )}
    </Page>
  );
}
