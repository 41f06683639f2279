import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components';
import type {ChatThread} from '../../services/chat/createChatThread';
import {makeStyles} from '../../theme';
import {formatDay, formatTime} from '../../utils/formatDate';
import type {MessageRow} from './chatRows';
import {MessageImage} from './MessageImage';
import {UnsentStatus} from './UnsentStatus';

export function MessageBubble({row, thread}: {row: MessageRow; thread: ChatThread}): ReactElement {
  const styles = useStyles();
  const {text, fromSupport, timeMs, message, entry} = row;
  return (
    <View>
      {row.isFirstOfDay && (
        <View style={styles.separator}>
          <View style={styles.rule} />
          <AppText role="heading" variant="tag" color="textSecondary">
            {formatDay(timeMs)}
          </AppText>
          <View style={styles.rule} />
        </View>
      )}
      <View
        style={[
          styles.message,
          !fromSupport && styles.ownMessage,
          row.isLastOfGroup && styles.groupEnd,
        ]}>
        {(message?.imageKey || entry?.file) && <MessageImage row={row} thread={thread} />}
        {text !== '' && (
          <View style={[styles.bubble, fromSupport ? styles.replyBubble : styles.ownBubble]}>
            <AppText
              selectable
              aria-label={`${fromSupport ? 'Support' : 'You'}: ${text}`}
              color={fromSupport ? 'text' : 'onPrimary'}>
              {text}
            </AppText>
          </View>
        )}
        {entry && <UnsentStatus entry={entry} />}
        {message && row.isLastOfGroup && (
          <AppText variant="caption" color="textSecondary">
            {fromSupport ? `Support · ${formatTime(timeMs)}` : formatTime(timeMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  separator: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4, marginBottom: 16},
  rule: {flex: 1, height: 1, backgroundColor: colors.border},
  message: {width: '84%', alignItems: 'flex-start', gap: 4, marginBottom: 4},
  ownMessage: {alignSelf: 'flex-end', alignItems: 'flex-end'},
  groupEnd: {marginBottom: 12},
  bubble: {maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18},
  replyBubble: {
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownBubble: {borderBottomRightRadius: 6, backgroundColor: colors.primary},
}));
