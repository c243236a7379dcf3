import type { FunctionInput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';
import type { Caller } from '../auth/access';

/** A soft delete. Repeating it keeps the record of who deleted the material first. */
export async function deleteMaterial(
  context: Context,
  { materialId }: FunctionInput<'deleteMaterial'>,
  caller: Caller,
): Promise<void> {
  const reference = context.db.collection('materials').doc(materialId);
  await context.db.runTransaction(async transaction => {
    const material = (await transaction.get(reference)).data();
    if (!material) throw new Refusal('material_not_found');
    if (material.deletedAt !== null) return;
    transaction.update(
      reference,
      encodeFields({ deletedAt: context.getNow(), deletedBy: caller.uid }),
    );
  });
}
