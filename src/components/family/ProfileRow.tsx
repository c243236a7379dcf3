import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '../../../domain/auth/phone';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectProfile } from '../../store/selectors/family';
import { ListRow } from '../ui';

export function ProfileRow() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  return (
    <ListRow
      icon="account-outline"
      title={profile?.name || t('family.addYourName')}
      subtitle={profile ? formatPhone(profile.phone) : undefined}
      onPress={() => navigation.navigate('ContactDetails')}
    />
  );
}
