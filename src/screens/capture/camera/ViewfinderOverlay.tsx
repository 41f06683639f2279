import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Icon, type IconName} from '../../../components';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStore} from '../../../hooks/useStore';
import type {OutlineState} from '../../../services/scanner/trackOutline';
import {type ColorName, makeStyles, RADIUS, SCREEN_MARGIN} from '../../../theme';
import type {ReadableStore} from '../../../utils/createStore';
import {QuadOutline} from '../QuadOutline';

interface ViewfinderOverlayProps {
  outlineStore: ReadableStore<OutlineState>;
  isTorchOn: boolean;
}

function getHint(
  {outline, isDark}: OutlineState,
  isTorchOn: boolean,
): {text: string; icon: IconName; color: ColorName} {
  if (isDark && !isTorchOn) {
    return {text: 'Too dark. Try the torch', icon: 'flash', color: 'warningText'};
  }
  return outline
    ? {text: 'Receipt found', icon: 'check-circle', color: 'primaryText'}
    : {text: 'Point at a receipt', icon: 'crop-free', color: 'onPrimary'};
}

export function ViewfinderOverlay({outlineStore, isTorchOn}: ViewfinderOverlayProps): ReactElement {
  const styles = useStyles();
  const state = useStore(outlineStore);
  const {size, onLayout} = useLayoutSize();
  const {text, icon, color} = getHint(state, isTorchOn);
  return (
    <View style={styles.overlay} onLayout={onLayout}>
      {size && <QuadOutline corners={state.outline?.corners ?? null} size={size} />}
      <View style={styles.hint}>
        <Icon name={icon} size={18} color={color} />
        <AppText aria-live="polite" variant="label" color="onPrimary" style={styles.hintText}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  overlay: {position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none'},
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    margin: SCREEN_MARGIN,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cameraOverlay,
  },
  hintText: {flexShrink: 1},
}));
