import type { Material } from '../../../domain/material/material';
import { defineSlice, type Cache } from '../defineSlice';
import { defineListener } from '../listener';

export const materialSlice = defineSlice<{ materialsBySession: Cache<Material[]> }>({
  name: 'material',
  owner: 'user',
  initialState: { materialsBySession: {} },
  savedFields: ['materialsBySession'],
});

const setMaterials = (materials: Material[], sessionId: string) =>
  materialSlice.setCacheEntry('materialsBySession', sessionId, materials);

export const materialsListener = defineListener(
  (backend, sessionId: string) => backend.watchMaterials(sessionId),
  setMaterials,
);

export const familyMaterialsListener = defineListener(
  (backend, sessionId: string) => backend.watchFamilyMaterials(sessionId),
  setMaterials,
);
