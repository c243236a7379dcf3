import { useNavigation } from '@react-navigation/native';
import { useLocalization } from '../../hooks/useLocalization';
import type { FamilyChild } from '../../store/selectors/family';
import { Button } from '../ui';

interface Props {
  child: FamilyChild;
  isPrimary?: boolean;
  /** Called first, to close a sheet that holds the button. */
  onLeave?: () => void;
}

export function BuyPackageButton({ child, isPrimary, onLeave }: Props) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      isCompact={!isPrimary}
      icon="ticket-confirmation-outline"
      label={t('membership.buy')}
      spokenLabel={`${t('membership.buy')}, ${child.name}`}
      onPress={() => {
        onLeave?.();
        navigation.navigate('BuyPackage', { childId: child.id });
      }}
    />
  );
}
