import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {ScanPage} from '../../services/scanner/scanPage';
import {makeStyles, RADIUS} from '../../theme';
import {useResolvedUri} from './useResolvedUri';

interface PageThumbnailProps {
  /** Undefined shows an icon. */
  page: ScanPage | undefined;
  badgeNumber: number;
  isSelected?: boolean;
}

function PageImage({path}: {path: string}): ReactElement | null {
  const uri = useResolvedUri(useServices().platform.fileStorage.getUri, path);
  return uri ? (
    <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null;
}

export function PageThumbnail({page, badgeNumber, isSelected}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={[styles.frame, isSelected && styles.selected]}>
        <Icon name="receipt-text-outline" color="paperInk" />
        {page && <PageImage path={page.imagePath} />}
        {page?.layout?.warning && (
          <View style={styles.warning}>
            <Icon name="alert" size={16} color="warningAccent" />
          </View>
        )}
      </View>
      <View style={styles.badge}>
        <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={1.2} isTabular>
          {badgeNumber}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    width: 46,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.paper,
  },
  selected: {borderWidth: 3, borderColor: colors.pageOutline},
  warning: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: colors.cameraOverlay,
  },
  badge: {
    position: 'absolute',
    top: -8,
    right: -8,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.camera,
    backgroundColor: colors.primary,
  },
}));
