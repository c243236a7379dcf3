import type { Material } from '../../../domain/material/material';
import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog } from '../ui';

interface Props {
  material: Material;
  onClose: () => void;
}

/** Must be rendered outside the material's row, which Firestore removes before the server confirms the write. */
export function DeleteMaterialDialog({ material, onClose }: Props) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const deletion = useAction(async () => {
    await (material.authorId === uid
      ? backend.deleteOwnMaterial(material)
      : backend.callFunction('deleteMaterial', { materialId: material.id }));
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('material.deleteTitle')}
      message={t('material.deleteMessage', { title: material.title })}
      confirmLabel={t('common.delete')}
      onConfirm={deletion}
      onDismiss={onClose}
    />
  );
}
