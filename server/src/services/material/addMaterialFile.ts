import { MAX_MATERIALS_PER_CLASS, type MaterialDraft } from '../../../../domain/material/material';
import { validateFileSize } from '../../../../domain/material/validation';
import { Refusal } from '../../../../domain/refusal';
import { HOUR_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import type { Caller } from '../auth/access';
import { consumeRateLimit } from '../rateLimit';
import { requireOwnClass } from '../teacher/classAccess';
import { saveFileContent } from './fileStore';

const UPLOAD_LIMITS = [{ maxCount: 30, windowMs: HOUR_MS }];

export interface FileUpload extends MaterialDraft {
  fileName: string;
  content: Buffer;
}

async function countMaterials(context: Context, sessionId: string): Promise<number> {
  const snapshot = await context.db
    .collection('materials')
    .where('sessionId', '==', sessionId)
    .where('deletedAt', '==', null)
    .count()
    .get();
  return snapshot.data().count;
}

/** `caller`'s role must already be confirmed. The author's repeat of an `id` changes nothing. */
export async function addMaterialFile(
  context: Context,
  { fileName, content, ...draft }: FileUpload,
  caller: Caller,
): Promise<void> {
  const sizeError = validateFileSize(content.length);
  if (sizeError) throw new Refusal(sizeError);
  await requireOwnClass(context, caller, draft.sessionId);
  const materialCount = await countMaterials(context, draft.sessionId);
  if (materialCount >= MAX_MATERIALS_PER_CLASS) throw new Refusal('too_many_materials');
  await consumeRateLimit(context, `upload-${caller.uid}`, UPLOAD_LIMITS);

  // The material is written last, so it never refers to a partly saved file.
  const fileKey = await saveFileContent(context, content);
  const reference = context.db.collection('materials').doc(draft.id);
  await context.db.runTransaction(async transaction => {
    const existing = (await transaction.get(reference)).data();
    if (existing?.authorId === caller.uid) return;
    if (existing) throw new Refusal('forbidden');
    transaction.create(reference, {
      ...draft,
      authorId: caller.uid,
      url: '',
      file: { ...fileKey, name: fileName },
      createdAt: context.getNow(),
      deletedAt: null,
      deletedBy: null,
    });
  });
}
