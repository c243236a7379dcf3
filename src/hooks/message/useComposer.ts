import { getThreadId, type ThreadKey } from '../../../domain/message/message';
import { selectDraft, selectDrafts } from '../../store/selectors/message';
import { messageSlice } from '../../store/slices/messageSlice';
import { useAction } from '../useAction';
import { useAppSelector, useAppStore } from '../useAppSelector';
import { useServices } from '../useServices';

/** The draft of one thread. It is in the store, so it outlives the screen, until the server confirms the send. */
export function useComposer(key: ThreadKey) {
  const { backend } = useServices();
  const store = useAppStore();
  const threadId = getThreadId(key);
  const text = useAppSelector(state => selectDraft(state, threadId)?.text ?? '');
  const getDraft = () => selectDraft(store.getState(), threadId);

  function storeDraft(draftText: string, requestId: string) {
    const otherDrafts = selectDrafts(store.getState()).filter(draft => draft.threadId !== threadId);
    const drafts =
      draftText === '' ? otherDrafts : [{ threadId, text: draftText, requestId }, ...otherDrafts];
    store.dispatch(messageSlice.setFields({ drafts }));
  }

  const submission = useAction(async () => {
    const sentDraft = getDraft();
    if (!sentDraft) return;
    await backend.callFunction('sendMessage', {
      ...key,
      text: sentDraft.text,
      requestId: sentDraft.requestId,
    });

    // What was typed during the call becomes the next draft.
    const currentText = getDraft()?.text ?? '';
    const unsentText = currentText.startsWith(sentDraft.text)
      ? currentText.slice(sentDraft.text.length).trimStart()
      : currentText;
    storeDraft(unsentText, backend.createMessageRequestId());
  });

  function setText(draftText: string) {
    submission.clearFailure();
    storeDraft(draftText, getDraft()?.requestId ?? backend.createMessageRequestId());
  }

  return { text, setText, submission };
}
