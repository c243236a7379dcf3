import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { validateFileSize } from '../../../domain/material/validation';
import { Refusal } from '../../../domain/refusal';
import { normalizeWebUrl } from '../../../domain/webUrl';
import type { PickedFile } from '../../services/device/pickedFile';
import { useUid } from '../auth/useUid';
import { useAction } from '../useAction';
import { useCloseScreenWhen } from '../useCloseScreenWhen';
import { useServices } from '../useServices';
import { useFileUpload } from './useFileUpload';
import { useMaterials } from './useMaterials';

export interface MaterialFormValues {
  kind: 'file' | 'link';
  file: PickedFile | null;
  link: string;
  title: string;
}

function getDefaultTitle(file: PickedFile | null): string {
  return file?.name.replace(/\.\w+$/, '') ?? '';
}

export function useMaterialForm(sessionId: string) {
  const { backend, device } = useServices();
  const uid = useUid();
  const { uploadFile, uploadPercent } = useFileUpload();
  const { control, handleSubmit, formState, getValues, setValue } = useForm<MaterialFormValues>({
    defaultValues: { kind: 'file', file: null, link: '', title: '' },
  });

  // A save that timed out can still arrive, so the class's list decides when the form is done.
  const [id] = useState(backend.createMaterialId);
  const materials = useMaterials(sessionId) ?? [];
  const isSaved = materials.some(material => material.id === id);
  useCloseScreenWhen(isSaved);

  const fileSelection = useAction(async () => {
    const file = await device.pickFile();
    if (!file) return;
    const sizeError = file.size !== null && validateFileSize(file.size);
    if (sizeError) throw new Refusal(sizeError);

    const hasTypedTitle = getValues('title') !== getDefaultTitle(getValues('file'));
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('file', file, options);
    if (!hasTypedTitle) setValue('title', getDefaultTitle(file), options);
  });

  function saveMaterial({ kind, file, link, title }: MaterialFormValues) {
    const draft = { id, sessionId, title: title.trim() };
    const url = normalizeWebUrl(link);
    if (kind === 'file' && file) return uploadFile(draft, file);
    if (kind === 'link' && url) return backend.addMaterialLink(draft, uid, url);
    throw new Refusal('invalid_input');
  }
  const submission = useAction(() => handleSubmit(saveMaterial)());

  const { file, link, title } = formState.dirtyFields;
  return {
    control,
    fileSelection,
    submission,
    uploadPercent,
    hasUnsavedChanges: Boolean(file || link || title) && !isSaved,
  };
}
