import {type ReactElement, useEffect, useState} from 'react';
import type {IconName} from '../../components';
import {Thumbnail} from '../../components/Thumbnail';
import {useServices} from '../../context/ServicesContext';
import type {UploadItem} from '../../services/uploads/uploadItem';
import {getThumbnailPath} from '../../services/uploads/uploadPaths';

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

export function UploadThumbnail({item}: {item: UploadItem}): ReactElement {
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

  // The list recycles rows, so the state can still belong to another item.
  const uri = image?.localId === localId ? image.uri : null;
  const icon = ICONS_BY_MIME_TYPE[item.pages[0]?.mimeType ?? ''] ?? 'file-image-outline';
  return <Thumbnail uri={uri} icon={icon} />;
}
