import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText, Icon, type IconName, Touchable} from '../../../../components';
import {makeStyles, RADIUS, useColors} from '../../../../theme';

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** An icon button that stays legible over a white page. */
export function ViewerButton({icon, label, onPress, isDisabled}: ViewerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} size={20} color="onPrimary" />
      </View>
    </Touchable>
  );
}

interface PagerProps {
  pageNumber: number;
  pageCount: number;
  onStep(step: 1 | -1): void;
}

export function Pager({pageNumber, pageCount, onStep}: PagerProps): ReactElement {
  const styles = useStyles();
  const hasSeveralPages = pageCount > 1;
  return (
    <View style={styles.pager}>
      {hasSeveralPages && (
        <ViewerButton
          icon="chevron-left"
          label="Previous page"
          isDisabled={pageNumber === 1}
          onPress={() => onStep(-1)}
        />
      )}
      <View style={[styles.counter, !hasSeveralPages && styles.leadingCounter]}>
        <AppText variant="tag" color="onPrimary" isTabular maxFontSizeMultiplier={1.4}>
          {pageNumber} / {pageCount}
        </AppText>
      </View>
      {hasSeveralPages && (
        <ViewerButton
          icon="chevron-right"
          label="Next page"
          isDisabled={pageNumber === pageCount}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  );
}

interface ViewerMessageProps {
  /** Without an icon, a spinner is shown. */
  icon?: IconName;
  message?: string;
  children?: ReactNode;
}

export function ViewerMessage({icon, message, children}: ViewerMessageProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.message}>
      {icon ? (
        <Icon name={icon} size={32} color="onPrimary" />
      ) : (
        <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.onPrimary} />
      )}
      {message ? (
        <AppText variant="bodySmall" color="onPrimary" align="center" numberOfLines={2}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {width: 44, height: 44, alignItems: 'center', justifyContent: 'center'},
  disc: {padding: 6, borderRadius: RADIUS.pill, backgroundColor: colors.cameraOverlay},
  pager: {minHeight: 44, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none'},
  counter: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cameraOverlay,
  },
  leadingCounter: {marginLeft: 6},
  message: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 16},
}));
