import type {ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import {useColors} from '../../../theme';
import type {NamedPage} from '../useCaptureSession';
import {useResolvedUri} from '../useResolvedUri';

/** Shows the image that will be sent. */
export function PagePreview({page}: {page: NamedPage}): ReactElement {
  const colors = useColors();
  const uri = useResolvedUri(useServices().platform.fileStorage.getUri, page.imagePath);
  return (
    <View style={styles.preview}>
      {uri && (
        <Image
          accessible
          aria-label={`Preview of ${page.name.toLowerCase()}`}
          source={{uri}}
          resizeMode="contain"
          resizeMethod="resize"
          style={[styles.preview, page.isProcessing && styles.processing]}
        />
      )}
      {page.isProcessing && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Cropping"
          size="large"
          color={colors.onPrimary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({preview: {flex: 1}, processing: {opacity: 0.5}});
