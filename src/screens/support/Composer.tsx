import type {ReactElement} from 'react';
import {Image, TextInput, useWindowDimensions, View} from 'react-native';
import {MAX_CHAT_MESSAGE_LENGTH} from '../../../server/src/domain/limits';
import {AppText, Icon, IconButton, Touchable} from '../../components';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {
  CONTENT_COLUMN,
  makeStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  TEXT_VARIANTS,
  useColors,
} from '../../theme';
import {formatCount} from '../../utils/formatCount';
import {useComposer} from './useComposer';

const INPUT_PADDING = 11;

export function Composer({onSent}: {onSent(): void}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {text, image, error, canSend, setText, pickImage, removeImage, sendMessage} =
    useComposer(onSent);
  const isLargeText = useIsLargeText();
  const {fontScale} = useWindowDimensions();
  // A multiline input grows with its text, but does not reliably shrink when it is cleared.
  const emptyHeight = TEXT_VARIANTS.body.lineHeight * fontScale + 2 * INPUT_PADDING;
  const excessLength = text.trim().length - MAX_CHAT_MESSAGE_LENGTH;
  const problem =
    excessLength > 0
      ? `Too long by ${formatCount(excessLength, 'character')}. Send it in two parts.`
      : error;
  const isSendEnabled = canSend && excessLength <= 0;
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {image && (
          <View style={styles.attachment}>
            <Image source={{uri: image.uri}} resizeMethod="resize" style={styles.preview} />
            <AppText variant="bodySmall" numberOfLines={1} style={styles.fileName}>
              {image.name}
            </AppText>
            <IconButton
              icon="close"
              label="Remove image"
              color="textSecondary"
              onPress={removeImage}
            />
          </View>
        )}
        {problem && (
          <AppText role="alert" variant="caption" color="errorText" style={styles.problem}>
            {problem}
          </AppText>
        )}
        <View style={styles.inputRow}>
          <IconButton
            icon="image-plus-outline"
            label="Attach an image"
            color="primaryText"
            onPress={pickImage}
          />
          <TextInput
            aria-label="Message"
            placeholder={isLargeText ? 'Message' : 'Write a message'}
            placeholderTextColor={colors.textSecondary}
            multiline
            value={text}
            onChangeText={setText}
            style={[styles.input, text === '' && {height: emptyHeight}]}
          />
          <Touchable
            role="button"
            aria-label="Send"
            disabled={!isSendEnabled}
            onPress={sendMessage}
            style={[styles.send, isSendEnabled && styles.enabledSend]}>
            <Icon name="arrow-up" color={isSendEnabled ? 'onPrimary' : 'textSecondary'} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card},
  content: {...CONTENT_COLUMN, gap: 8, paddingLeft: 6, paddingRight: 12, paddingVertical: 8},
  attachment: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 10},
  preview: {width: 56, height: 56, borderRadius: RADIUS.card, backgroundColor: colors.neutralTint},
  fileName: {flex: 1},
  problem: {paddingLeft: 10},
  inputRow: {flexDirection: 'row', alignItems: 'flex-end', gap: 6},
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.neutralTint,
    color: colors.text,
  },
  send: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralTint,
  },
  enabledSend: {backgroundColor: colors.primary},
}));
