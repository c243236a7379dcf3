import { onAuthStateChanged, signInWithCustomToken, type Auth } from 'firebase/auth';
import type { Role } from '../../../domain/auth/user';
import type { Watch } from '../watch';

export function createAuthApi(auth: Auth) {
  return {
    watchUid: (): Watch<string | null> => onValue =>
      onAuthStateChanged(auth, user => onValue(user?.uid ?? null)),

    async signInWithToken(token: string): Promise<void> {
      await signInWithCustomToken(auth, token);
    },

    signOut: () => auth.signOut(),

    /** Fetches a new ID token if the current one predates a change to `role`. */
    async refreshRoleClaim(role: Role): Promise<void> {
      const token = await auth.currentUser?.getIdTokenResult();
      if (token && token.claims.role !== role) await auth.currentUser?.getIdToken(true);
    },
  };
}
