import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { messageSlice } from '../../store/slices/messageSlice';
import { truncateForStorage } from '../../store/truncateForStorage';
import { useAppSelector } from '../useAppSelector';

const DEBOUNCE_MS = 500;

/** Saves the drafts once typing pauses, because each save rewrites the whole slice on disk. */
export function useDraftAutosave(): void {
  const dispatch = useDispatch();
  const drafts = useAppSelector(state => state.message.drafts);

  useEffect(() => {
    if (!drafts) return;
    const timer = setTimeout(
      () => dispatch(messageSlice.setFields({ savedDrafts: truncateForStorage(drafts) })),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, drafts]);
}
