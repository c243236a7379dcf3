import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Message, ThreadSide } from '../../../domain/message/message';
import { getCenterDay } from '../../../domain/time';
import { useLocalization } from '../../hooks/useLocalization';
import type { Paging } from '../../hooks/usePaging';
import { space } from '../../theme';
import { ShowEarlierButton, Text } from '../ui';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view only if the user is within 80 points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface Props {
  ref: Ref<FlatList<Message>>;
  /** Newest first. */
  messages: readonly Message[];
  side: ThreadSide;
  paging: Paging;
  onSelect: (message: Message) => void;
}

export function MessageList({ ref, messages, side, paging, onSelect }: Props) {
  const { formatDay } = useLocalization();

  function renderMessage({ item, index }: ListRenderItemInfo<Message>) {
    const previous = messages[index + 1];
    const day = getCenterDay(item.createdAt);
    const isFirstOfDay = !previous || getCenterDay(previous.createdAt) !== day;
    // An inverted list reverses the children of a cell, so both go in one view.
    return (
      <View>
        {isFirstOfDay && (
          <Text role="heading" preset="captionStrong" isMuted isCentered style={styles.day}>
            {formatDay(day)}
          </Text>
        )}
        <MessageBubble
          message={item}
          isOutgoing={item.side === side}
          isFirstInGroup={isFirstOfDay || previous.authorId !== item.authorId}
          onPress={() => onSelect(item)}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={messages.length >= paging.maxCount ? paging.loadMore : undefined}
      onEndReachedThreshold={0.5}
      ListFooterComponent={<ShowEarlierButton paging={paging} loadedCount={messages.length} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.md }, day: { marginTop: space.lg } });
