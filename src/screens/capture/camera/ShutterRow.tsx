import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Touchable} from '../../../components';
import {makeStyles, RADIUS} from '../../../theme';
import {formatCount} from '../../../utils/formatCount';
import {PageThumbnail} from '../PageThumbnail';
import type {CaptureSession} from '../useCaptureSession';

interface ShutterRowProps {
  session: CaptureSession;
  shutterLabel: string;
  isShutterDisabled: boolean;
  isFinishing: boolean;
  onShutter(): void;
  onReview(): void;
  onDone(): void;
}

export function ShutterRow({
  session,
  shutterLabel,
  isShutterDisabled,
  isFinishing,
  onShutter,
  onReview,
  onDone,
}: ShutterRowProps): ReactElement {
  const styles = useStyles();
  const {mode, pages, shotCount} = session;
  const countText = formatCount(shotCount, mode === 'batch' ? 'receipt' : 'page');
  return (
    <View style={styles.row}>
      <View style={styles.start}>
        {shotCount > 0 && (
          <Touchable
            aria-label={`${countText} scanned. Review`}
            disabled={pages.length === 0}
            onPress={onReview}>
            <PageThumbnail page={pages.at(-1)} badgeNumber={shotCount} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={shutterLabel}
        disabled={isShutterDisabled}
        onPress={onShutter}
        style={styles.shutterRing}>
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.end}>
        {shotCount > 0 && (
          <Button title="Done" isLoading={isFinishing} onPress={onDone} style={styles.done} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  start: {flex: 1, alignItems: 'flex-start', paddingLeft: 8},
  end: {flex: 1, alignItems: 'flex-end', paddingRight: 8},
  shutterRing: {
    width: 76,
    height: 76,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.onPrimary,
  },
  shutter: {flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary},
  done: {minHeight: 44, paddingHorizontal: 20, borderRadius: RADIUS.pill},
}));
