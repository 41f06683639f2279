import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, makeStyles, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Clears the tab bar and the Scan button above it. */
const BOTTOM_OFFSET = 136;

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: {label: string; onPress(): void};
}

export function Toast({
  message,
  tone,
  action,
  onDismiss,
}: ToastContent & {onDismiss(): void}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <View pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
        {tone && (
          <Icon
            name={tone === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
            size={20}
            color="onPrimary"
          />
        )}
        <AppText role="status" variant="bodySmall" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="label" color="onPrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN},
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: {flex: 1, paddingVertical: 14},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));
