import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {Icon} from '../../../components';
import type {Point, Size} from '../../../services/scanner/geometry';
import {makeStyles, RADIUS} from '../../../theme';

const DIAMETER = 116;
const BORDER_WIDTH = 3;
const ZOOM = 2.5;

interface MagnifierProps {
  photoUri: string;
  /** The size at which the adjuster shows the photo. */
  displaySize: Size;
  /** Normalised to the photo. Null hides the magnifier but keeps its image loaded. */
  focus: Point | null;
}

/** Shows the area that the finger covers, on the other side of the screen. */
export function Magnifier({photoUri, displaySize, focus}: MagnifierProps): ReactElement {
  const styles = useStyles();
  const {x, y} = focus ?? {x: 0, y: 0};
  const width = displaySize.width * ZOOM;
  const height = displaySize.height * ZOOM;
  const centre = DIAMETER / 2 - BORDER_WIDTH;
  const transform = [{translateX: centre - x * width}, {translateY: centre - y * height}];
  return (
    <View
      aria-hidden
      style={[styles.lens, x < 0.5 ? styles.right : styles.left, !focus && styles.hidden]}>
      <Image
        source={{uri: photoUri}}
        resizeMode="stretch"
        style={[styles.image, {width, height, transform}]}
      />
      <Icon name="plus" size={30} color="pageOutline" />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  lens: {
    position: 'absolute',
    top: 12,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onPrimary,
    backgroundColor: colors.camera,
    pointerEvents: 'none',
  },
  left: {left: 12},
  right: {right: 12},
  hidden: {opacity: 0},
  image: {position: 'absolute', left: 0, top: 0},
}));
