import type {ReactElement, Ref} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components';
import type {ChatThread, ChatThreadState} from '../../services/chat/createChatThread';
import {CONTENT_COLUMN, SCREEN_MARGIN, useColors} from '../../theme';
import type {MessageRow} from './chatRows';
import {MessageBubble} from './MessageBubble';

interface MessageListProps extends Pick<ChatThreadState, 'pagingStatus'> {
  rows: MessageRow[];
  thread: ChatThread;
  ref: Ref<FlatList<MessageRow>>;
}

export function MessageList({rows, thread, pagingStatus, ref}: MessageListProps): ReactElement {
  const colors = useColors();
  const pagingIndicators = {
    idle: null,
    loading: (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading earlier messages"
        color={colors.primary}
        style={styles.paging}
      />
    ),
    failed: (
      <Button
        title="Load earlier messages"
        icon="refresh"
        variant="text"
        onPress={thread.loadOlderMessages}
        style={styles.paging}
      />
    ),
  };
  return (
    <FlatList
      ref={ref}
      inverted
      data={rows}
      renderItem={({item}) => <MessageBubble row={item} thread={thread} />}
      initialNumToRender={20}
      onEndReached={() => pagingStatus === 'idle' && thread.loadOlderMessages()}
      ListFooterComponent={pagingIndicators[pagingStatus]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12},
  paging: {marginBottom: 12},
});
