import {type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {getCorner, type Point, type Quad, type Size} from '../../../services/scanner/geometry';
import {moveCorner} from '../../../services/scanner/pageLayout';
import {fitInside} from '../../../services/scanner/viewfinder';
import {makeStyles} from '../../../theme';
import {QuadOutline} from '../QuadOutline';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {CornerHandle} from './CornerHandle';
import {Magnifier} from './Magnifier';

const CORNER_LABELS = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
];
/** Keeps the handles inside the stage and clear of the system's edge gestures. */
const STAGE_PADDING = 32;

interface CornerAdjusterProps {
  photoUri: string;
  photoSize: Size;
  corners: Quad;
  onChange(corners: Quad): void;
}

export function CornerAdjuster({
  photoUri,
  photoSize,
  corners,
  onChange,
}: CornerAdjusterProps): ReactElement {
  const styles = useStyles();
  const {size: stageSize, onLayout} = useLayoutSize();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);

  function renderStage({width, height}: Size): ReactElement {
    const fitted = fitInside(photoSize, {
      width: width - 2 * STAGE_PADDING,
      height: height - 2 * STAGE_PADDING,
    });
    const photoBounds = {...fitted, x: fitted.x + STAGE_PADDING, y: fitted.y + STAGE_PADDING};
    const moveTo = (index: number, target: Point): void =>
      onChange(moveCorner(corners, index, target));
    return (
      <>
        <View
          style={[
            styles.photo,
            {left: photoBounds.x, top: photoBounds.y, width: fitted.width, height: fitted.height},
          ]}>
          <Image source={{uri: photoUri}} resizeMode="stretch" style={StyleSheet.absoluteFill} />
          <QuadOutline corners={corners} size={fitted} isOutsideDimmed />
        </View>
        {CORNER_LABELS.map((label, index) => (
          <CornerHandle
            key={label}
            label={label}
            corner={getCorner(corners, index)}
            photoBounds={photoBounds}
            onMove={target => moveTo(index, target)}
            onDragChange={isDragging => setDraggedIndex(isDragging ? index : null)}
          />
        ))}
        <Magnifier
          photoUri={photoUri}
          displaySize={fitted}
          focus={draggedIndex === null ? null : getCorner(corners, draggedIndex)}
        />
      </>
    );
  }

  // A native modal is outside the app's gesture root on Android.
  return (
    <GestureHandlerRootView style={styles.stage}>
      <View style={styles.stage} onLayout={onLayout}>
        {stageSize && renderStage(stageSize)}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  stage: {flex: 1, backgroundColor: colors.viewer},
  photo: {position: 'absolute'},
}));
