import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton, type IconName} from '../../components';
import {makeStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../theme';

interface CaptureLayoutProps {
  title: string;
  exit: {icon: IconName; label: string; onPress(): void};
  headerAction?: ReactNode;
  /** Below the content, or beside it in landscape. */
  controls?: ReactNode;
  children?: ReactNode;
}

/** The black frame that the camera, the review and the corner adjuster share. */
export function CaptureLayout({
  title,
  exit,
  headerAction,
  controls,
  children,
}: CaptureLayoutProps): ReactElement {
  const styles = useStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const header = (
    <View style={styles.header}>
      <IconButton {...exit} color="onPrimary" />
      <AppText
        role="heading"
        variant="label"
        color="onPrimary"
        align="center"
        numberOfLines={1}
        style={styles.content}>
        {title}
      </AppText>
      <View style={styles.headerAction}>{headerAction}</View>
    </View>
  );
  const isSideBySide = isLandscape && Boolean(controls);
  return (
    <View
      style={[
        styles.screen,
        isSideBySide && styles.row,
        {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left},
      ]}>
      {!isSideBySide && header}
      <View style={styles.content}>{children}</View>
      {controls && (
        <View style={isSideBySide ? styles.sidePanel : styles.bottomPanel}>
          {isSideBySide && header}
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
            {controls}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.camera},
  row: {flexDirection: 'row'},
  header: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8},
  headerAction: {minWidth: MIN_TOUCH_SIZE},
  content: {flex: 1},
  bottomPanel: {width: '100%', maxWidth: 520, maxHeight: '55%', alignSelf: 'center'},
  sidePanel: {width: 320},
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 20,
  },
}));
