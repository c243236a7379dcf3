import busboy from 'busboy';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { idSchema } from '../../../../domain/contractSchemas';
import { validateTitle } from '../../../../domain/material/validation';
import { Refusal } from '../../../../domain/refusal';
import type { FileUpload } from '../../services/material/addMaterialFile';

const MAX_FILE_NAME_LENGTH = 255;
const FORM_LIMITS = { files: 1, parts: 10, fieldSize: 4096 };

// Bidirectional controls can disguise a file's extension.
const UNSAFE_NAME_CHARACTERS = /[\p{Control}\p{Bidi_Control}/\\]/gu;

const uploadSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  title: z
    .string()
    .trim()
    .refine(title => !validateTitle(title)),
  fileName: z
    .string()
    .normalize('NFC')
    .trim()
    .min(1)
    .max(MAX_FILE_NAME_LENGTH)
    .transform(name => name.replace(UNSAFE_NAME_CHARACTERS, '_')),
  content: z.instanceof(Buffer),
});

/** Resolves to the form's text fields as strings and its file as a Buffer, by part name. */
function parseMultipartForm(request: Request): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const parts = new Map<string, string | Buffer>();
    busboy({ headers: request.headers, limits: FORM_LIMITS })
      .on('field', (name, value) => parts.set(name, value))
      .on('file', (name, stream) => {
        const chunks: Buffer[] = [];
        stream
          .on('data', (chunk: Buffer) => chunks.push(chunk))
          .on('end', () => parts.set(name, Buffer.concat(chunks)))
          .on('error', reject);
      })
      .on('close', () => resolve(Object.fromEntries(parts)))
      .on('error', reject)
      // Cloud Functions has already consumed the request stream.
      .end(request.rawBody);
  });
}

/** Throws `invalid_input` if the body is malformed or a field is missing or invalid. */
export async function parseUpload(request: Request): Promise<FileUpload> {
  try {
    return uploadSchema.parse(await parseMultipartForm(request));
  } catch {
    throw new Refusal('invalid_input');
  }
}
