import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, RADIUS} from '../theme';

interface ProgressBarProps {
  /** 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({percent, label}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const clampedPercent = Math.round(Math.min(100, Math.max(0, percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${clampedPercent}%`}]} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.neutralTint},
  fill: {height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));
