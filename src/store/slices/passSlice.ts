import type { Pass } from '../../../domain/pass/pass';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

export const passSlice = defineSlice<{ passes: Pass[] | null }>({
  name: 'pass',
  owner: 'user',
  initialState: { passes: null },
  savedFields: ['passes'],
});

export const passesListener = defineListener(
  (backend, familyId: string) => backend.watchPasses(familyId),
  passes => passSlice.setFields({ passes }),
);
