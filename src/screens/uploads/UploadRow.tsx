import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, DocumentStatusChip, ProgressBar, Touchable} from '../../components';
import {useCountdown} from '../../hooks/useCountdown';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getRemainingDelayMs} from '../../services/uploads/transitions';
import {isUnsent, type UploadItem} from '../../services/uploads/uploadItem';
import {makeStyles, RADIUS} from '../../theme';
import {FailureActions} from './FailureActions';
import {SwipeToRemove} from './SwipeToRemove';
import {describeContent, describeFailure, getItemSubtitle, getItemTitle} from './uploadMessages';
import {UploadThumbnail} from './UploadThumbnail';
import type {UploadActions} from './useUploadActions';

interface RowContentProps {
  item: UploadItem;
  actions: UploadActions;
  /** Set when the item is for a workspace other than the active one. */
  workspaceName?: string;
}

interface UploadRowProps extends RowContentProps {
  isFirst: boolean;
  isLast: boolean;
}

function ItemHeading({item, workspaceName}: Omit<RowContentProps, 'actions'>): ReactElement {
  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={2} ellipsizeMode="tail">
        {getItemTitle(item)}
      </AppText>
      {workspaceName ? (
        <AppText variant="caption" color="primaryText" numberOfLines={1}>
          {workspaceName}
        </AppText>
      ) : null}
    </>
  );
}

function FailedContent({item, actions, workspaceName}: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <UploadThumbnail item={item} />
      <View style={styles.body}>
        <ItemHeading item={item} workspaceName={workspaceName} />
        <AppText variant="caption" color="textSecondary">
          {describeContent(item)} · Failed
        </AppText>
        <AppText variant="caption" color="errorText">
          {describeFailure(item)}
        </AppText>
        <FailureActions item={item} actions={actions} />
      </View>
    </View>
  );
}

function ProgressContent({
  item,
  actions,
  workspaceName,
  isSwiped,
}: RowContentProps & {isSwiped: boolean}): ReactElement {
  const styles = useStyles();
  const nowMs = Date.now();
  const remainingSeconds = useCountdown(nowMs + getRemainingDelayMs(item, nowMs));
  const subtitle = getItemSubtitle(item, {isOnline: useIsOnline(), remainingSeconds});
  const isLargeText = useIsLargeText();
  const {state, progress, result} = item;
  return (
    <Touchable
      feedback="highlight"
      accessibilityHint={isUnsent(item) ? 'Shows options' : 'Opens the document'}
      onPress={() => !isSwiped && actions.openItem(item)}
      style={styles.row}>
      <UploadThumbnail item={item} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={[styles.texts, isLargeText && styles.fullWidth]}>
            <ItemHeading item={item} workspaceName={workspaceName} />
            <AppText variant="caption" color="textSecondary" isTabular={remainingSeconds > 0}>
              {subtitle}
            </AppText>
          </View>
          {state === 'uploading' ? (
            <AppText variant="label" color="primaryText" isTabular>
              {progress}%
            </AppText>
          ) : (
            <DocumentStatusChip
              status={result?.status ?? (state === 'queued' ? 'queued' : 'processing')}
            />
          )}
        </View>
        {state === 'uploading' && <ProgressBar percent={progress} label="Upload progress" />}
      </View>
    </Touchable>
  );
}

function UploadRowView({isFirst, isLast, ...contentProps}: UploadRowProps): ReactElement {
  const styles = useStyles();
  const {item, actions} = contentProps;
  return (
    <View
      testID="upload-row"
      style={[styles.card, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      <SwipeToRemove item={item} onRemove={actions.removeItem}>
        {isOpen =>
          item.state === 'failed' ? (
            <FailedContent {...contentProps} />
          ) : (
            <ProgressContent {...contentProps} isSwiped={isOpen} />
          )
        }
      </SwipeToRemove>
    </View>
  );
}

export const UploadRow = memo(UploadRowView);

const useStyles = makeStyles(({colors}) => ({
  card: {overflow: 'hidden', backgroundColor: colors.card},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    backgroundColor: colors.card,
  },
  body: {flex: 1, gap: 4},
  // The chip moves below the text when a narrow screen or large text leaves too little room.
  summary: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4},
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2},
  fullWidth: {flexBasis: '100%'},
}));
