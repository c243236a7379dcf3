import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectAppView } from '../../store/selectors/role';
import { IconButton } from '../ui';

/** A header action that only staff see. */
export function EditButton({ onPress }: { onPress: () => void }) {
  const { t } = useLocalization();
  const view = useAppSelector(selectAppView);
  if (view !== 'staff') return null;
  return <IconButton icon="pencil-outline" label={t('common.edit')} onPress={onPress} />;
}
