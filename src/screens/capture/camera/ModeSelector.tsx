import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Touchable} from '../../../components';
import type {CaptureMode} from '../../../services/uploads/uploadItem';
import {makeStyles, MIN_TOUCH_SIZE, RADIUS} from '../../../theme';

const MODES: {mode: CaptureMode; label: string}[] = [
  {mode: 'single', label: 'Single'},
  {mode: 'multipage', label: 'Multi-page'},
  {mode: 'batch', label: 'Batch'},
];

interface ModeSelectorProps {
  selectedMode: CaptureMode;
  /** Disables the other modes. */
  isLocked: boolean;
  onSelect(mode: CaptureMode): void;
}

export function ModeSelector({selectedMode, isLocked, onSelect}: ModeSelectorProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Scan mode" style={styles.row}>
      {MODES.map(({mode, label}) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            disabled={isLocked && !isSelected}
            onPress={() => onSelect(mode)}
            style={styles.target}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                color={isSelected ? 'camera' : 'text'}
                maxFontSizeMultiplier={1.4}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 4},
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADIUS.pill},
  selectedPill: {backgroundColor: colors.onPrimary},
}));
