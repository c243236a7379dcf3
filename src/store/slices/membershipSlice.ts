import type { Package } from '../../../domain/membership/membership';
import { defineSlice } from '../defineSlice';
import { defineListener } from '../listener';

export const membershipSlice = defineSlice<{ packages: Package[] | null }>({
  name: 'membership',
  owner: 'user',
  initialState: { packages: null },
  savedFields: ['packages'],
});

export const packagesListener = defineListener(
  backend => backend.watchPackages(),
  packages => membershipSlice.setFields({ packages }),
);
