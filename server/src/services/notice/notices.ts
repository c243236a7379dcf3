import type { ClassNoticeEvent, Notice, NoticeClass } from '../../../../domain/notice/notice';
import type { Context } from '../../context';
import type { Writer } from '../../database/database';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export type NoticeDraft = OmitFromEach<Notice, 'createdAt'>;

export function buildClassNotice(
  {
    parentId,
    childId,
    sessionId,
    title,
    start,
  }: NoticeClass & { parentId: string; childId: string },
  event: ClassNoticeEvent,
): NoticeDraft {
  return {
    id: `${event.kind}_${childId}_${sessionId}`,
    parentId,
    childId,
    sessionId,
    title,
    start,
    ...event,
  };
}

export function addNotice(context: Context, writer: Writer, notice: NoticeDraft): void {
  writer.set(context.db.collection('notices').doc(notice.id), {
    ...notice,
    createdAt: context.getNow(),
  });
}
