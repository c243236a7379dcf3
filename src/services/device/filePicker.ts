import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { MAX_FILE_SIZE } from '../../../domain/material/validation';
import { Refusal } from '../../../domain/refusal';
import type { PickedFile } from './pickedFile';

// The real name is sent as a form field, because React Native percent-encodes it in a part's header.
const GENERIC_NAME = 'file';

// Android refuses to send a file part that has no type.
const GENERIC_TYPE = 'application/octet-stream';

/** React Native on Android takes an upload's length from `InputStream.available()`, which is reliable only for a local file. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: GENERIC_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Refusal('file_unreadable');
  return copy.localUri;
}

/** Rejects with `Refusal` if the file is too large to copy or cannot be read. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    // A virtual file, such as a Google document, has no bytes of its own; it is added as a link.
    const [{ uri, name, size }] = await pick({ allowVirtualFiles: false });
    if (size !== null && size > MAX_FILE_SIZE) throw new Refusal('file_too_large');
    return {
      name: name ?? GENERIC_NAME,
      size,
      content: { uri: await copyToCache(uri), name: GENERIC_NAME, type: GENERIC_TYPE },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
