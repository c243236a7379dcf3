import { useEffect, useEffectEvent } from 'react';
import { selectIsOffline } from '../../store/selectors/device';
import { selectProfile } from '../../store/selectors/family';
import { profileListener } from '../../store/slices/familySlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useUid } from './useUid';

/** Loads the profile, and keeps the token's role and the SMS language in step with the app. */
export function useProfileSync(): void {
  const uid = useUid();
  const { backend } = useServices();
  const { language } = useLocalization();
  const profile = useAppSelector(selectProfile);
  const isOffline = useAppSelector(selectIsOffline);
  const role = profile?.role;

  const isAccountDeleted = useAppSelector(state => state.family.isAccountDeleted);

  useListener(profileListener, uid);

  useEffect(() => {
    if (isAccountDeleted) void backend.signOut();
  }, [backend, isAccountDeleted]);

  useEffect(() => {
    if (role && !isOffline) backend.refreshRoleClaim(role).catch(console.warn);
  }, [backend, role, isOffline]);

  // Does not react to the profile: two phones with different languages would overwrite each other forever.
  const saveLanguage = useEffectEvent(() => {
    if (profile && profile.language !== language) {
      backend.saveProfile(uid, { language }).catch(console.warn);
    }
  });
  useEffect(() => {
    if (!isOffline) saveLanguage();
  }, [language, isOffline]);
}
