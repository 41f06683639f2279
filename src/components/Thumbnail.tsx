import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {makeStyles, RADIUS} from '../theme';
import {Icon, type IconName} from './Icon';

/** Shows a page over an icon that remains when there is no image or it cannot be decoded. */
export function Thumbnail({uri, icon}: {uri: string | null; icon: IconName}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={icon} color="paperInk" />
      {uri !== null && <Image source={{uri}} resizeMethod="resize" style={styles.image} />}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    width: 44,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  image: {position: 'absolute', width: '100%', height: '100%'},
}));
