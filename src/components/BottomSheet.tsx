import {type ReactElement, type ReactNode, useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {SHEET_ANIMATION_MS, useSheetPresentation} from '../hooks/useSheetPresentation';
import {CONTENT_COLUMN, makeStyles, RADIUS, SCREEN_MARGIN} from '../theme';
import {AppText} from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called on a drag, a tap outside and Android's back button. It may decline to close. */
  onClose(): void;
  /** Called once the sheet is gone. Open system pickers and share sheets from here. */
  onClosed?(): void;
  /** Shown beside the title. */
  headerAction?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Mounted only while the sheet is open. A sheet that opens on top belongs in here. */
  children?: ReactNode;
}

function SheetSurface({
  isVisible,
  title,
  onClose,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isVisible ? 1 : 0, {duration: SHEET_ANIMATION_MS}));
  }, [isVisible, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, {duration: SHEET_ANIMATION_MS}));
    },
  });
  const contentStyle = [styles.content, Boolean(footer) && styles.aboveFooter];
  const scrimStyle = useAnimatedStyle(() => ({opacity: openFraction.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get()}],
  }));

  return (
    <GestureHandlerRootView style={[styles.root, !isVisible && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label="Close sheet" onPress={onClose} style={styles.root} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + 12}]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, {paddingBottom: insets.bottom}, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                {headerAction}
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={contentStyle}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, contentStyle]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const isMounted = useSheetPresentation(props.isVisible, props.onClosed);
  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}>
      <SheetSurface {...props} />
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  root: {flex: 1},
  inert: {pointerEvents: 'none'},
  scrim: {backgroundColor: colors.scrim},
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.35,
  },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: {flex: 1, paddingVertical: 8},
  body: {flexGrow: 0, flexShrink: 1},
  content: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16},
  aboveFooter: {paddingBottom: 8},
  footer: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12},
}));
