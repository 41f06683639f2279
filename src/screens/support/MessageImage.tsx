import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ChatThread} from '../../services/chat/createChatThread';
import {makeStyles, RADIUS} from '../../theme';
import {FileViewer} from '../documents/detail/viewer/FileViewer';
import type {MessageRow} from './chatRows';

const IMAGE_WIDTH = 200;
const MIN_IMAGE_HEIGHT = 100;
const MAX_IMAGE_HEIGHT = 260;

export function MessageImage({
  row: {key, message, entry},
  thread,
}: {
  row: MessageRow;
  thread: ChatThread;
}): ReactElement {
  const styles = useStyles();
  const {fileStorage} = useServices().platform;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['chatImage', key, message?.id],
    queryFn: () =>
      message ? thread.getImageUri(message.id) : fileStorage.getUri(entry?.file?.path ?? ''),
    placeholderData: previousUri => previousUri,
  });
  const {width, height} = message?.imageSize ?? {width: 1, height: 1};
  const frameHeight = Math.min(
    Math.max((IMAGE_WIDTH * height) / width, MIN_IMAGE_HEIGHT),
    MAX_IMAGE_HEIGHT,
  );

  // Fetches the file again first, since "Delete local cache" may have removed it.
  async function openImage(): Promise<void> {
    setIsOpen((await refetch()).isSuccess);
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label="Open image"
        onPress={openImage}
        style={[styles.frame, {height: frameHeight}]}>
        <Icon name="image-outline" size={32} color="textSecondary" />
        {uri && !isError && (
          <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        {isError && (
          <AppText variant="caption" color="textSecondary" align="center">
            {isOnline ? 'Tap to load again' : 'Available when online'}
          </AppText>
        )}
      </Touchable>
      {isOpen && uri && (
        <FileViewer
          file={{uri, name: 'Image.jpg', mimeType: 'image/jpeg'}}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    width: IMAGE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
  },
}));
