import type { FunctionInput } from '../../../../domain/contract';
import { PASS_LIFETIME_MS } from '../../../../domain/pass/pass';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import type { Caller } from '../auth/access';
import { requireFamilyChild } from '../family/childAccess';
import { createPassToken } from './passToken';

export async function issuePass(
  context: Context,
  { childId }: FunctionInput<'issuePass'>,
  caller: Caller,
) {
  const child = await readDocument(
    context.db.collection('children').doc(childId),
  );
  const { parentId } = await requireFamilyChild(context, caller, child);

  const issuedAt = context.getNow();
  const expiresAt = issuedAt + PASS_LIFETIME_MS;
  const token = createPassToken(context.settings, { childId, expiresAt });
  await context.db
    .collection('passes')
    .doc(childId)
    .set({ id: childId, childId, parentId, token, issuedAt, expiresAt });
  return { token, expiresAt };
}
