import { useNavigation } from '@react-navigation/native';
import { MAX_MATERIALS_PER_CLASS } from '../../../domain/material/material';
import { useLocalization } from '../../hooks/useLocalization';
import { Button, Callout } from '../ui';

interface Props {
  sessionId: string;
  materialCount: number;
}

export function AddMaterialButton({ sessionId, materialCount }: Props) {
  const { t } = useLocalization();
  const navigation = useNavigation();

  if (materialCount >= MAX_MATERIALS_PER_CLASS) {
    return <Callout tone="info" text={t('refusal.too_many_materials')} />;
  }
  return (
    <Button
      variant="secondary"
      isCompact
      icon="plus"
      label={t('material.add')}
      onPress={() => navigation.navigate('MaterialForm', { sessionId })}
    />
  );
}
