import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { Message } from '../../../domain/message/message';
import { Composer } from '../../components/message/Composer';
import { MessageList } from '../../components/message/MessageList';
import { MessageSheet } from '../../components/message/MessageSheet';
import { EmptyMessage, LoadingState, Page } from '../../components/ui';
import { useThreadMessages } from '../../hooks/message/useThreadMessages';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { selectThreadSide } from '../../store/selectors/message';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { title, subtitle, ...threadKey } = route.params;
  const { t } = useLocalization();
  const side = useAppSelector(state => selectThreadSide(state, threadKey.parentId));
  const { messages, paging } = useThreadMessages(threadKey, side);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const listRef = useRef<FlatList<Message>>(null);
  const hasMessages = messages !== undefined && messages.length > 0;
  const centerParty = threadKey.teacherId === null ? 'desk' : 'teacher';
  const recipient = side === 'family' ? centerParty : 'family';

  return (
    <Page
      title={title}
      subtitle={subtitle}
      isScrollable={!hasMessages}
      footer={
        <Composer
          threadKey={threadKey}
          onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      }
    >
      {!messages && <LoadingState rowHeight={56} />}
      {messages?.length === 0 && (
        <EmptyMessage
          icon="message-outline"
          title={t('message.emptyThread')}
          hint={t(`message.emptyThreadHints.${recipient}`)}
        />
      )}
      {hasMessages && (
        <MessageList
          ref={listRef}
          messages={messages}
          side={side}
          paging={paging}
          onSelect={setSelectedMessage}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          isReportable={selectedMessage.side !== side}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </Page>
  );
}
