import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText, Icon, Touchable} from '../../components';
import {isUnsent, type UploadItem} from '../../services/uploads/uploadItem';
import {makeStyles} from '../../theme';

interface SwipeToRemoveProps {
  item: UploadItem;
  onRemove(item: UploadItem): void;
  children: ReactNode;
}

/** A shortcut only: screen readers reach the same actions through the row and the header. */
export function SwipeToRemove({item, onRemove, children}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isDestructive = isUnsent(item);

  // A recycled row must not stay open for the next item.
  useEffect(() => swipeableRef.current?.reset(), [item.localId, isDestructive]);

  function removeItem(): void {
    swipeableRef.current?.close();
    onRemove(item);
  }

  function renderAction(): ReactElement {
    return (
      <Touchable
        aria-hidden
        focusable={false}
        testID="swipe-action"
        onPress={removeItem}
        style={[styles.action, isDestructive && styles.destructive]}>
        <Icon
          name={isDestructive ? 'trash-can-outline' : 'playlist-remove'}
          size={22}
          color="onPrimary"
        />
        <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {isDestructive ? 'Delete' : 'Clear'}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={item.state !== 'processing'}
      overshootRight={false}
      renderRightActions={renderAction}>
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.inverse,
  },
  destructive: {backgroundColor: colors.danger},
}));
