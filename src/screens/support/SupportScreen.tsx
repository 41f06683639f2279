import {type ReactElement, useRef} from 'react';
import {type FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  EmptyState,
  ErrorState,
  KeyboardAvoidingContainer,
  Notice,
  OfflineBanner,
  Skeleton,
  TabHeader,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {CONTENT_COLUMN, RADIUS, SCREEN_MARGIN} from '../../theme';
import type {MessageRow} from './chatRows';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {OtherWorkspaceNotice} from './OtherWorkspaceNotice';
import {useChatThread} from './useChatThread';

function ChatSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={styles.ownSkeleton}>
        <Skeleton width="60%" height={44} radius={RADIUS.sheet} />
      </View>
      <Skeleton width="75%" height={66} radius={RADIUS.sheet} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="40%" height={44} radius={RADIUS.sheet} />
      </View>
    </View>
  );
}

export function SupportScreen(): ReactElement {
  const {left, right} = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const {thread, rows, messages, error, pagingStatus, hasSupportStaff} = useChatThread();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const hasFailed = Boolean(error) && isOnline;

  function renderPlaceholder(): ReactElement {
    if (messages) {
      return (
        <EmptyState
          icon="message-text-outline"
          title="How can we help?"
          message="Ask a question or send a screenshot. Only you and the support team can read this chat, and they can’t see your documents."
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="Available when online"
          message="Your chat loads when you’re back. You can still write a message now."
        />
      );
    }
    return error ? (
      <ErrorState title="Couldn’t load your chat" error={error} onRetry={thread.refreshMessages} />
    ) : (
      <ChatSkeleton />
    );
  }

  return (
    <>
      <TabHeader title="Support" />
      <OfflineBanner message="You’re offline. Messages will send when you’re back." />
      <KeyboardAvoidingContainer style={{paddingLeft: left, paddingRight: right}}>
        <OtherWorkspaceNotice style={styles.notice} />
        {!hasSupportStaff && (
          <Notice
            tone="warning"
            message="Nobody is set up to answer on this server yet. Your messages are kept until someone is."
            style={styles.notice}
          />
        )}
        {hasFailed && (messages || rows.length > 0) && (
          <Notice tone="error" message="Couldn’t check for new replies." style={styles.notice}>
            <Button title="Retry" variant="outline" size="small" onPress={thread.refreshMessages} />
          </Notice>
        )}
        {rows.length > 0 ? (
          <MessageList ref={listRef} rows={rows} thread={thread} pagingStatus={pagingStatus} />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}>
            {renderPlaceholder()}
          </ScrollView>
        )}
        <Composer onSent={() => listRef.current?.scrollToOffset({offset: 0})} />
      </KeyboardAvoidingContainer>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SCREEN_MARGIN},
  notice: {marginHorizontal: SCREEN_MARGIN, marginVertical: 8},
  skeleton: {flex: 1, justifyContent: 'flex-end', gap: 12, paddingVertical: SCREEN_MARGIN},
  ownSkeleton: {alignItems: 'flex-end'},
});
