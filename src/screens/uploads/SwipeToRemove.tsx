import {type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText, Icon, Touchable} from '../../components';
import {isUnsent, type UploadItem} from '../../services/uploads/uploadItem';
import {makeStyles} from '../../theme';

interface SwipeToRemoveProps {
  item: UploadItem;
  onRemove(item: UploadItem): void;
  /** `isOpen` is true from the start of a swipe until the row has closed. */
  children(isOpen: boolean): ReactNode;
}

/** A shortcut only: screen readers reach the same actions through the row and the header. */
export function SwipeToRemove({item, onRemove, children}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const markOpen = useCallback(() => setIsOpen(true), []);
  const markClosed = useCallback(() => setIsOpen(false), []);
  const isDestructive = isUnsent(item);

  // A recycled row must not stay open for the next item.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [item.localId, isDestructive]);

  function removeItem(): void {
    swipeableRef.current?.close();
    onRemove(item);
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.actionSlot}>
        {isOpen && (
          <Touchable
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
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={item.state !== 'processing'}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={markOpen}
      onSwipeableClose={markClosed}>
      {children(isOpen)}
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  actionSlot: {width: 84},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    pointerEvents: 'auto',
    backgroundColor: colors.inverse,
  },
  destructive: {backgroundColor: colors.danger},
}));
