import { useState } from 'react';
import type { Material } from '../../../domain/material/material';
import { useMaterials } from '../../hooks/material/useMaterials';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import { selectIsOffline } from '../../store/selectors/device';
import { selectAppView } from '../../store/selectors/role';
import { Callout, Card, ListGroup, LoadingState, Section, Text } from '../ui';
import { AddMaterialButton } from './AddMaterialButton';
import { DeleteMaterialDialog } from './DeleteMaterialDialog';
import { MaterialRow } from './MaterialRow';

/** Teachers and staff manage the list. A family only reads it, and sees nothing while it is empty. */
export function MaterialsSection({ sessionId }: { sessionId: string }) {
  const { t } = useLocalization();
  const view = useAppSelector(selectAppView);
  const isOffline = useAppSelector(selectIsOffline);
  const materials = useMaterials(sessionId);
  const [materialToDelete, setMaterialToDelete] = useState<Material | null>(null);
  const canManage = view === 'teacher' || view === 'staff';

  if (!canManage && !materials?.length) return null;
  if (!materials) {
    return (
      <Section title={t('material.title')}>
        <LoadingState rowHeight={64} />
      </Section>
    );
  }

  return (
    <Section title={t('material.title')}>
      {materials.length === 0 ? (
        <Card>
          <Text isMuted>{t('material.empty')}</Text>
        </Card>
      ) : (
        <ListGroup>
          {materials.map(material => (
            <MaterialRow
              key={material.id}
              material={material}
              onDelete={() => setMaterialToDelete(material)}
            />
          ))}
        </ListGroup>
      )}
      {isOffline && <Callout tone="info" text={t('material.offline')} />}
      {canManage && <AddMaterialButton sessionId={sessionId} materialCount={materials.length} />}
      {materialToDelete && (
        <DeleteMaterialDialog
          material={materialToDelete}
          onClose={() => setMaterialToDelete(null)}
        />
      )}
    </Section>
  );
}
