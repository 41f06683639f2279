import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components';
import type {UploadErrorCode, UploadItem} from '../../services/uploads/uploadItem';
import type {UploadActions} from './useUploadActions';

const WORKSPACE_ERRORS: Array<UploadErrorCode | null> = ['workspace_removed', 'forbidden'];
const CONTENT_ERRORS: Array<UploadErrorCode | null> = [
  'too_large',
  'unsupported_type',
  'too_many_pages',
  'rejected',
];

export function FailureActions({
  item,
  actions,
}: {
  item: UploadItem;
  actions: UploadActions;
}): ReactElement {
  const canMove = WORKSPACE_ERRORS.includes(item.lastError);
  const canRetry = !canMove && item.lastError !== 'file_missing';
  const isRefused = canMove || CONTENT_ERRORS.includes(item.lastError);
  return (
    <View style={styles.buttons}>
      {canRetry && (
        <Button
          title="Retry"
          icon={isRefused ? undefined : 'refresh'}
          variant="tinted"
          size="small"
          onPress={() => actions.retryItem(item)}
        />
      )}
      {canMove && (
        <Button
          title="Move to another workspace"
          style={styles.longButton}
          variant="tinted"
          size="small"
          onPress={() => actions.chooseWorkspace(item)}
        />
      )}
      {isRefused && (
        <Button
          title="Save a copy"
          variant="outline"
          size="small"
          onPress={() => actions.saveCopy(item)}
        />
      )}
      <Button
        title="Delete"
        variant="outline"
        size="small"
        onPress={() => actions.removeItem(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 4},
  longButton: {flexShrink: 1},
});
