import {
  FILE_TRANSFER_TIMEOUT_SECONDS,
  type MaterialDraft,
} from '../../../domain/material/material';
import { KILOBYTE, MAX_FILE_SIZE } from '../../../domain/material/validation';
import { Refusal, type RefusalDetails } from '../../../domain/refusal';
import { SECOND_MS } from '../../../domain/time';
import type { PickedFile } from '../device/pickedFile';
import { NoAnswerError } from '../noAnswerError';

/** The largest file, plus the text fields and part headers. */
const MAX_FORM_SIZE = MAX_FILE_SIZE + 16 * KILOBYTE;

export interface MaterialUpload {
  draft: MaterialDraft;
  file: PickedFile;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

function createForm(draft: MaterialDraft, file: PickedFile): FormData {
  const form = new FormData();
  form.append('id', draft.id);
  form.append('sessionId', draft.sessionId);
  form.append('title', draft.title);
  form.append('fileName', file.name);
  form.append('content', file.content as Blob);
  return form;
}

function toUploadError({ status, response }: XMLHttpRequest): Error {
  const details = response as Partial<RefusalDetails> | null;
  return details?.reason
    ? new Refusal(details.reason, details.retryAfterSeconds)
    : new NoAnswerError(`Upload failed: status=${status}`);
}

/** Rejects with `Refusal` or `NoAnswerError`. Uses XMLHttpRequest because fetch reports no upload progress. */
export function sendUpload(
  url: string,
  idToken: string,
  { draft, file, onProgress, signal }: MaterialUpload,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new NoAnswerError('Upload aborted before start');
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.responseType = 'json';
    request.timeout = FILE_TRANSFER_TIMEOUT_SECONDS * SECOND_MS;
    request.upload.onprogress = ({ loaded, total }) => {
      // For a file whose `size` is null, `total` is the first measurement.
      if (total > MAX_FORM_SIZE) {
        reject(new Refusal('file_too_large'));
        request.abort();
      } else if (total > 0) {
        onProgress(loaded / total);
      }
    };
    request.onloadend = () => (request.status === 204 ? resolve() : reject(toUploadError(request)));
    signal.addEventListener('abort', () => request.abort());
    request.send(createForm(draft, file));
  });
}
