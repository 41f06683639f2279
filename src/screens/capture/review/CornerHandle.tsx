import {type ReactElement, useRef} from 'react';
import {type AccessibilityActionEvent, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {Point, Rectangle} from '../../../services/scanner/geometry';
import {makeStyles, RADIUS} from '../../../theme';

const TARGET_SIZE = 56;
const NUDGE_DISTANCE = 0.02;
/** The screen reader's alternative to dragging. */
const NUDGE_ACTIONS = [
  {name: 'left', label: 'Move left', x: -1, y: 0},
  {name: 'right', label: 'Move right', x: 1, y: 0},
  {name: 'up', label: 'Move up', x: 0, y: -1},
  {name: 'down', label: 'Move down', x: 0, y: 1},
];

interface CornerHandleProps {
  label: string;
  /** Normalised to the photo, like the argument of `onMove`. */
  corner: Point;
  /** The photo's position in the parent view. */
  photoBounds: Rectangle;
  onMove(target: Point): void;
  onDragChange(isDragging: boolean): void;
}

export function CornerHandle({
  label,
  corner,
  photoBounds,
  onMove,
  onDragChange,
}: CornerHandleProps): ReactElement {
  const styles = useStyles();
  const dragStartRef = useRef({corner, x: 0, y: 0});

  const dragGesture = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({absoluteX, absoluteY}) => {
      dragStartRef.current = {corner, x: absoluteX, y: absoluteY};
      onDragChange(true);
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      const start = dragStartRef.current;
      onMove({
        x: start.corner.x + (absoluteX - start.x) / photoBounds.width,
        y: start.corner.y + (absoluteY - start.y) / photoBounds.height,
      });
    },
    onFinalize: () => onDragChange(false),
  });

  function nudgeCorner({nativeEvent}: AccessibilityActionEvent): void {
    const action = NUDGE_ACTIONS.find(({name}) => name === nativeEvent.actionName);
    if (action) {
      onMove({x: corner.x + action.x * NUDGE_DISTANCE, y: corner.y + action.y * NUDGE_DISTANCE});
    }
  }

  const position = {
    left: photoBounds.x + corner.x * photoBounds.width - TARGET_SIZE / 2,
    top: photoBounds.y + corner.y * photoBounds.height - TARGET_SIZE / 2,
  };
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={NUDGE_ACTIONS.map(action => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={nudgeCorner}
        collapsable={false}
        style={[styles.target, position]}>
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
