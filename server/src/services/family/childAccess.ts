import type { Child } from '../../../../domain/family/child';
import type { Context } from '../../context';
import { requireFamilyDocument, type Caller } from '../auth/access';

/** Returns `child` if it is not deleted and belongs to the caller's family. */
export function requireFamilyChild(
  context: Context,
  caller: Caller,
  child: Child | undefined,
): Promise<Child> {
  return requireFamilyDocument(
    context,
    caller,
    child?.isArchived ? undefined : child,
    'child_not_found',
  );
}
