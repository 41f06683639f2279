import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {makeStyles, SCREEN_MARGIN} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message = 'You’re offline. Scans will send when you’re back.',
}: {
  message?: string;
}): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="onPrimary" />
      <AppText
        aria-live="polite"
        variant="caption"
        weight="medium"
        color="onPrimary"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    backgroundColor: colors.inverse,
  },
  message: {flex: 1},
}));
