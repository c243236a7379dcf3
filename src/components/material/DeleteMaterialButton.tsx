import { useState } from 'react';
import type { Material } from '../../../domain/material/material';
import { useUid } from '../../hooks/auth/useUid';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog, IconButton } from '../ui';

export function DeleteMaterialButton({ material }: { material: Material }) {
  const { t } = useLocalization();
  const { backend } = useServices();
  const uid = useUid();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await (material.authorId === uid
      ? backend.deleteOwnMaterial(material)
      : backend.callFunction('deleteMaterial', { materialId: material.id }));
    setIsConfirming(false);
  });
  const { title } = material;

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('material.deleteLabel', { title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('material.deleteTitle')}
          message={t('material.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={deletion}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
