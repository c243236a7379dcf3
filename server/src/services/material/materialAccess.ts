import type { Material } from '../../../../domain/material/material';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';

export async function readUndeletedMaterial(
  context: Context,
  materialId: string,
): Promise<Material | undefined> {
  const material = await readDocument(context.db.collection('materials').doc(materialId));
  return material?.deletedAt === null ? material : undefined;
}

/** Must agree with the read rule for materials in firestore.rules. */
export async function canReadMaterials(
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<boolean> {
  const [user, session, roster] = await Promise.all([
    readCallerUser(context, caller),
    readDocument(context.db.collection('sessions').doc(sessionId)),
    readDocument(context.db.collection('rosters').doc(sessionId)),
  ]);
  const confirmedRole = user.role === caller.role ? user.role : undefined;
  if (confirmedRole === 'staff') return true;
  if (confirmedRole === 'teacher' && session?.teacherId === user.id) return true;
  const bookedFamilyIds = Object.values(roster?.parentIds ?? {});
  return !user.isCarer && bookedFamilyIds.includes(user.familyId);
}
