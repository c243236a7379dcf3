import { createHash } from 'node:crypto';
import { range } from 'es-toolkit';
import type { MaterialFile } from '../../../../domain/material/material';
import type { Context } from '../../context';
import { readRequiredDocument } from '../../database/reads';

// A Firestore document holds just under 1 MiB.
const CHUNK_SIZE = 1_000_000;

type FileKey = Pick<MaterialFile, 'sha256' | 'size'>;

function listChunkReferences(context: Context, { sha256, size }: FileKey) {
  return range(Math.ceil(size / CHUNK_SIZE)).map(index =>
    context.db.collection('fileChunks').doc(`${sha256}_${index}`),
  );
}

/** Chunks are keyed by content, so a retried upload or a file added to many classes is stored once. */
export async function saveFileContent(context: Context, content: Buffer): Promise<FileKey> {
  const key = { sha256: createHash('sha256').update(content).digest('hex'), size: content.length };
  // One write per chunk: a batch of them would exceed Firestore's request size limit.
  await Promise.all(
    listChunkReferences(context, key).map((reference, index) =>
      reference.set({ bytes: content.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE) }),
    ),
  );
  return key;
}

export async function readFileContent(context: Context, key: FileKey): Promise<Buffer> {
  const chunks = await Promise.all(listChunkReferences(context, key).map(readRequiredDocument));
  return Buffer.concat(chunks.map(chunk => chunk.bytes));
}
