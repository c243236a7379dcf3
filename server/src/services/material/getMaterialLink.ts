import type { FunctionInput, FunctionOutput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import type { Caller } from '../auth/access';
import { createDownloadUrl } from './downloadLinks';
import { canReadMaterials, readUndeletedMaterial } from './materialAccess';

/** A material that the caller may not read is refused like a missing one, so ids cannot be probed. */
export async function getMaterialLink(
  context: Context,
  { materialId }: FunctionInput<'getMaterialLink'>,
  caller: Caller,
): Promise<FunctionOutput<'getMaterialLink'>> {
  const material = await readUndeletedMaterial(context, materialId);
  if (!material || !(await canReadMaterials(context, caller, material.sessionId))) {
    throw new Refusal('material_not_found');
  }
  return { url: material.file ? createDownloadUrl(context, materialId) : material.url };
}
