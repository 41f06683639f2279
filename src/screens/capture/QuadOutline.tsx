import {Canvas, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {denormaliseQuad, type Quad, type Size} from '../../services/scanner/geometry';
import {useColors} from '../../theme';

interface QuadOutlineProps {
  /** Normalised to `size`. Null draws nothing but keeps the canvas. */
  corners: Quad | null;
  /** The size of the parent, which the outline covers. */
  size: Size;
  /** Dims what a crop would remove instead of tinting the page. */
  isOutsideDimmed?: boolean;
}

function formatPath(quad: Quad): string {
  return `M${quad.map(({x, y}) => `${x} ${y}`).join('L')}Z`;
}

export function QuadOutline({corners, size, isOutsideDimmed}: QuadOutlineProps): ReactElement {
  const colors = useColors();
  const path = corners && formatPath(denormaliseQuad(corners, size));
  return (
    <View style={styles.overlay}>
      <Canvas style={styles.canvas}>
        {path && (
          <>
            {isOutsideDimmed ? (
              <Path
                path={`M0 0H${size.width}V${size.height}H0Z${path}`}
                fillType="evenOdd"
                color={colors.scrim}
              />
            ) : (
              <Path path={path} color={colors.pageOutlineFill} />
            )}
            <Path
              path={path}
              style="stroke"
              strokeWidth={2.5}
              strokeJoin="round"
              color={colors.pageOutline}
            />
          </>
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  canvas: {flex: 1},
});
