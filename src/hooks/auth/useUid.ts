import { createContext, use } from 'react';

export const UidContext = createContext<string | null>(null);

export function useUid(): string {
  const uid = use(UidContext);
  if (!uid) throw new Error('useUid was called outside a signed-in screen');
  return uid;
}
