import type { Material } from '../../../domain/material/material';
import { readCache } from '../../store/defineSlice';
import { selectAppView } from '../../store/selectors/role';
import { familyMaterialsListener, materialsListener } from '../../store/slices/materialSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';

/** Returns the class's materials, newest first, or undefined until they have loaded. */
export function useMaterials(sessionId: string): Material[] | undefined {
  const view = useAppSelector(selectAppView);
  useListener(
    view === 'parent' ? familyMaterialsListener : materialsListener,
    view === 'carer' ? null : sessionId,
  );
  return useAppSelector(state => readCache(state.material.materialsBySession, sessionId));
}
