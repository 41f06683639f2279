import {type ReactElement, useEffect, useMemo} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {PageRegion} from '../../../../../server/src/domain/documentFields';
import type {Size} from '../../../../services/scanner/geometry';
import {makeStyles, RADIUS} from '../../../../theme';
import {
  clampViewport,
  getInitialViewport,
  getRegionViewport,
  type Viewport,
  zoomViewport,
} from './viewport';

const MOVE_TIMING = {duration: 260, easing: Easing.out(Easing.cubic)};
const FLING_SECONDS = 0.15;
const SWIPE_DISTANCE = 70;
const DOUBLE_TAP_FACTOR = 2.5;
const HIGHLIGHT_PADDING = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** In pixels. */
  imageSize: Size;
  viewSize: Size;
  /** See `ViewerLayout`. */
  initialWidthFraction?: number;
  /** Highlighted, and brought into view whenever it changes. */
  region?: PageRegion | null;
  /** Called for a horizontal swipe while the image is not wider than the view. */
  onSwipe?(step: 1 | -1): void;
}

/** An image with pinch, drag and double-tap zoom. */
export function ZoomableImage({
  uri,
  label,
  imageSize,
  viewSize,
  initialWidthFraction = 0,
  region,
  onSwipe,
}: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = imageSize.height / imageSize.width;
  const {width: viewWidth, height: viewHeight} = viewSize;
  const layout = useMemo(
    () => ({view: {width: viewWidth, height: viewHeight}, aspectRatio, initialWidthFraction}),
    [viewWidth, viewHeight, aspectRatio, initialWidthFraction],
  );
  const target = useMemo(
    () => (region ? getRegionViewport(region, layout) : getInitialViewport(layout)),
    [region, layout],
  );
  const viewport = useSharedValue({...target});

  useEffect(() => viewport.set(withTiming({...target}, MOVE_TIMING)), [target, viewport]);

  function moveBy(deltaX: number, deltaY: number): Viewport {
    'worklet';
    const {x, y, width} = viewport.get();
    return clampViewport({x: x + deltaX, y: y + deltaY, width}, layout);
  }

  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      viewport.set(moveBy(event.changeX, event.changeY));
    },
    onDeactivate: ({translationX, translationY, velocityX, velocityY, numberOfPointers}) => {
      'worklet';
      const isSwipe = Math.abs(translationX) > SWIPE_DISTANCE + Math.abs(translationY);
      if (onSwipe && isSwipe && numberOfPointers < 2 && viewport.get().width <= viewWidth) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
      const flingEnd = moveBy(velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      viewport.set(withTiming({...flingEnd}, MOVE_TIMING));
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      viewport.set(zoomViewport(viewport.get(), scaleChange, {x: focalX, y: focalY}, layout));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({x, y}) => {
      'worklet';
      const factor = viewport.get().width > viewWidth ? 0 : DOUBLE_TAP_FACTOR;
      const zoomed = zoomViewport(viewport.get(), factor, {x, y}, layout);
      viewport.set(withTiming({...zoomed}, MOVE_TIMING));
    },
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture, doubleTapGesture);

  // Both platforms decode an image at its layout size, so it is laid out at full resolution.
  const layoutWidth = imageSize.width / PixelRatio.get();
  const imageStyle = useAnimatedStyle(() => {
    const {x, y, width} = viewport.get();
    const centreShift = (width - layoutWidth) / 2;
    return {
      transform: [
        {translateX: x + centreShift},
        {translateY: y + centreShift * aspectRatio},
        {scale: width / layoutWidth},
      ],
    };
  });
  const highlightStyle = useAnimatedStyle(() => {
    const {x, y, width} = viewport.get();
    const bounds = region ?? {x: 0, y: 0, width: 0, height: 0};
    return {
      left: x + bounds.x * width - HIGHLIGHT_PADDING,
      top: y + bounds.y * width * aspectRatio - HIGHLIGHT_PADDING,
      width: bounds.width * width + 2 * HIGHLIGHT_PADDING,
      height: bounds.height * width * aspectRatio + 2 * HIGHLIGHT_PADDING,
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.view, viewSize]}>
        <Animated.View
          style={[
            styles.page,
            {width: layoutWidth, height: layoutWidth * aspectRatio},
            imageStyle,
          ]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{uri}}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {region && (
          <Animated.View testID="field-highlight" style={[styles.highlight, highlightStyle]}>
            <View style={styles.highlightFill} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({colors}) => ({
  view: {position: 'absolute', top: 0, left: 0, overflow: 'hidden'},
  page: {position: 'absolute', pointerEvents: 'none', backgroundColor: colors.paper},
  highlight: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: RADIUS.chip,
    borderWidth: 2,
    borderColor: colors.warningAccent,
  },
  highlightFill: {flex: 1, opacity: 0.16, backgroundColor: colors.warningAccent},
}));
