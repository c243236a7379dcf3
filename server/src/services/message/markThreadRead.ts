import type { FunctionInput } from '../../../../domain/contract';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import { readCallerUser, type Caller } from '../auth/access';
import { requireThreadSide } from './threadAccess';
import { readThreadSnapshot } from './threadWrites';

/** Does nothing if the thread has a message newer than `lastMessageAt`, which the caller has not seen. */
export async function markThreadRead(
  context: Context,
  { lastMessageAt, ...key }: FunctionInput<'markThreadRead'>,
  caller: Caller,
) {
  const side = requireThreadSide(await readCallerUser(context, caller), key);

  await retryOnConflict(async () => {
    const snapshot = await readThreadSnapshot(context, key);
    const thread = snapshot.data();
    if (!thread?.unreadCounts[side] || thread.lastMessageAt > lastMessageAt) return;

    const batch = context.db.batch();
    setIfUnchanged(batch, snapshot, {
      ...thread,
      unreadCounts: { ...thread.unreadCounts, [side]: 0 },
    });
    await commitOrConflict(batch);
  });
}
