import { useState } from 'react';
import { pickAppearance } from '../../../domain/family/child';
import { normalizeName } from '../../../domain/family/validation';
import { selectChild, selectChildren } from '../../store/selectors/family';
import { useUid } from '../auth/useUid';
import { useAppSelector } from '../useAppSelector';
import { useScreenForm } from '../useScreenForm';
import { useServices } from '../useServices';

/** The form for the child `existingId`, or for a new child. */
export function useChildForm(existingId: string | undefined) {
  const { backend } = useServices();
  const uid = useUid();
  const existing = useAppSelector(state => selectChild(state, existingId));
  const siblings = useAppSelector(selectChildren);
  // One id for the life of the form, so that saving again after a timeout cannot create a second child.
  const [childId] = useState(() => existingId ?? backend.createChildId());
  const { avatar, color } = existing ?? pickAppearance(siblings ?? []);

  return useScreenForm(
    {
      name: existing?.name ?? '',
      birthDate: existing?.birthDate ?? '',
      notes: existing?.notes ?? '',
      areNotesShared: existing?.areNotesShared ?? false,
      appearance: { avatar, color },
    },
    ({ name, notes, appearance, ...values }) =>
      backend.saveChild(childId, uid, {
        ...values,
        ...appearance,
        name: normalizeName(name),
        notes: notes.trim(),
      }),
  );
}
