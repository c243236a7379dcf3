import type { FunctionInput } from '../../../../domain/contract';
import { pickAppearance, type Child } from '../../../../domain/family/child';
import { PASS_LIFETIME_MS, type Pass } from '../../../../domain/pass/pass';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { createPassToken } from './passToken';

export async function savePass(context: Context, child: Child): Promise<Pass> {
  const { id: childId, parentId, name, avatar, color } = { ...pickAppearance([]), ...child };
  const issuedAt = context.getNow();
  const expiresAt = issuedAt + PASS_LIFETIME_MS;
  const token = createPassToken(context.settings, { childId, expiresAt });
  const pass: Pass = {
    id: childId,
    childId,
    parentId,
    holder: { name, avatar, color },
    token,
    issuedAt,
    expiresAt,
  };
  await context.db.collection('passes').doc(childId).set(pass);
  return pass;
}

/** Open to every adult of the family, carers included. */
export async function issuePass(
  context: Context,
  { childId }: FunctionInput<'issuePass'>,
  caller: Caller,
) {
  const child = await readDocument(context.db.collection('children').doc(childId));
  if (!child || child.isArchived) throw new Refusal('child_not_found');
  const isInFamily =
    child.parentId === caller.uid ||
    child.parentId === (await readCallerUser(context, caller)).familyId;
  if (!isInFamily) throw new Refusal('child_not_found');

  const { token, expiresAt } = await savePass(context, child);
  return { token, expiresAt };
}
