import { useEffect } from 'react';
import { getThreadId, type ThreadKey, type ThreadSide } from '../../../domain/message/message';
import { selectMessages, selectThread } from '../../store/selectors/message';
import { messagesListener, threadListener } from '../../store/slices/messageSlice';
import { useAppSelector } from '../useAppSelector';
import { useListener } from '../useListener';
import { usePaging } from '../usePaging';
import { useServices } from '../useServices';
import { useCanMarkRead } from './useCanMarkRead';

const PAGE_SIZE = 30;

/** Returns the thread's live messages, newest first, and marks them read for `side` while they are visible. */
export function useThreadMessages(key: ThreadKey, side: ThreadSide) {
  const { backend } = useServices();
  const { parentId, teacherId } = key;
  const threadId = getThreadId(key);
  const paging = usePaging(PAGE_SIZE);
  const messages = useAppSelector(state => selectMessages(state, threadId));
  const unreadCount = useAppSelector(
    state => selectThread(state, threadId)?.unreadCounts[side] ?? 0,
  );
  const lastMessageAt = messages?.[0]?.createdAt;
  const canMarkRead = useCanMarkRead();
  useListener(threadListener, key);
  useListener(messagesListener, { key, maxCount: paging.maxCount });

  useEffect(() => {
    if (canMarkRead && unreadCount > 0 && lastMessageAt !== undefined) {
      backend
        .callFunction('markThreadRead', { parentId, teacherId, lastMessageAt })
        .catch(console.warn);
    }
  }, [backend, parentId, teacherId, canMarkRead, unreadCount, lastMessageAt]);

  return { messages, paging };
}
