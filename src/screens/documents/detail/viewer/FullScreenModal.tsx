import type {ReactElement, ReactNode} from 'react';
import {Modal, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton} from '../../../../components';
import {useModalRegistration} from '../../../../hooks/useOpenModals';
import {makeStyles} from '../../../../theme';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function FullScreenModal({
  title,
  onClose,
  headerAction,
  children,
}: FullScreenModalProps): ReactElement {
  const styles = useStyles();
  useModalRegistration(true);
  const {top, right, bottom, left} = useSafeAreaInsets();
  const padding = {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left};
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={[styles.root, padding]}>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" color="onPrimary" onPress={onClose} />
          <AppText
            role="heading"
            variant="bodyStrong"
            color="onPrimary"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </AppText>
          {headerAction}
        </View>
        <View style={styles.content}>{children}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.camera},
  header: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 6},
  title: {flex: 1},
  content: {flex: 1, backgroundColor: colors.viewer},
}));
