import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {runDetached} from '../../../utils/logError';
import {ImportSheet} from '../../uploads/ImportSheet';

interface CameraUnavailableProps {
  cause: 'permission' | 'failure';
  /** Given when earlier shots are waiting. */
  onReview?(): void;
  onRetry(): void;
  onImported(): void;
}

export function CameraUnavailable({
  cause,
  onReview,
  onRetry,
  onImported,
}: CameraUnavailableProps): ReactElement {
  const {camera} = useServices().platform;
  const [isImportVisible, setIsImportVisible] = useState(false);
  const otherActions = (
    <>
      <Button
        title="Import"
        icon="tray-arrow-down"
        variant="outline"
        onPress={() => setIsImportVisible(true)}
      />
      {onReview && <Button title="Review your scan" variant="text" onPress={onReview} />}
    </>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {cause === 'permission' ? (
        <EmptyState
          icon="camera-outline"
          title="Allow the camera to scan"
          message="Slipstack needs the camera to photograph your receipts. Turn it on in Settings, or import a photo or PDF instead.">
          <Button
            title="Open settings"
            onPress={() => runDetached('Opening the system settings', camera.openSystemSettings())}
          />
          {otherActions}
        </EmptyState>
      ) : (
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title="The camera isn’t available"
          message="Another app may be using it. Anything you’ve already scanned is safe.">
          <Button title="Try again" onPress={onRetry} />
          {otherActions}
        </EmptyState>
      )}
      <ImportSheet
        isVisible={isImportVisible}
        onClose={() => setIsImportVisible(false)}
        onQueued={onImported}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
