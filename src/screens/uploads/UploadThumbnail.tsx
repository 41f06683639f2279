import {type ReactElement, useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {Icon, type IconName} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {UploadItem} from '../../services/uploads/uploadItem';
import {getThumbnailPath} from '../../services/uploads/uploadPaths';
import {makeStyles, RADIUS} from '../../theme';

const ICONS_BY_MIME_TYPE: Partial<Record<string, IconName>> = {
  'application/pdf': 'file-pdf-box',
  'application/xml': 'file-code-outline',
};

function getImagePath(item: UploadItem): string | null {
  if (item.state === 'done') {
    return getThumbnailPath(item);
  }
  const [firstPage] = item.pages;
  return firstPage?.mimeType.startsWith('image/') ? firstPage.path : null;
}

/** Shows the first page, over an icon that remains when there is no image or it cannot be decoded. */
export function UploadThumbnail({item}: {item: UploadItem}): ReactElement {
  const styles = useStyles();
  const {fileStorage} = useServices().platform;
  const path = getImagePath(item);
  const [image, setImage] = useState<{localId: string; uri: string} | null>(null);
  const {localId} = item;

  useEffect(() => {
    let isCurrent = true;
    if (path) {
      fileStorage.getUri(path).then(
        uri => isCurrent && setImage({localId, uri}),
        () => isCurrent && setImage(null),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, localId, path]);

  return (
    <View aria-hidden style={styles.frame}>
      <Icon
        name={ICONS_BY_MIME_TYPE[item.pages[0]?.mimeType ?? ''] ?? 'file-image-outline'}
        color="paperInk"
      />
      {/* The list recycles rows, so the state can still belong to another item. */}
      {image?.localId === localId && (
        <Image source={{uri: image.uri}} resizeMethod="resize" style={styles.image} />
      )}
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
