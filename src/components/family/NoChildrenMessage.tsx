import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsFamilyOwner } from '../../store/selectors/family';
import { Button, EmptyMessage } from '../ui';

export function NoChildrenMessage() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectIsFamilyOwner);
  return (
    <EmptyMessage
      icon="teddy-bear"
      title={t('family.emptyTitle')}
      hint={t(isOwner ? 'family.emptyHint' : 'family.ownerManages')}
    >
      {isOwner && (
        <Button
          icon="plus"
          label={t('family.addChild')}
          onPress={() => navigation.navigate('ChildForm')}
        />
      )}
    </EmptyMessage>
  );
}
