import { useEffect, useRef, useState } from 'react';
import type { MaterialDraft } from '../../../domain/material/material';
import type { PickedFile } from '../../services/device/pickedFile';
import { useServices } from '../useServices';

/** `uploadPercent` is null unless an upload is running. Unmounting aborts the upload. */
export function useFileUpload() {
  const { backend } = useServices();
  const [uploadPercent, setUploadPercent] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function uploadFile(draft: MaterialDraft, file: PickedFile): Promise<void> {
    abortController.current = new AbortController();
    setUploadPercent(0);
    return backend
      .uploadMaterialFile({
        draft,
        file,
        onProgress: fraction => setUploadPercent(Math.floor(fraction * 100)),
        signal: abortController.current.signal,
      })
      .finally(() => setUploadPercent(null));
  }

  return { uploadFile, uploadPercent };
}
