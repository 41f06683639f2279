import type {ReactElement} from 'react';
import {AppText, BottomSheet, Button} from '../../../components';

interface UnsavedChangesSheetProps {
  isVisible: boolean;
  /** Resolves to false when the changes could not be saved. */
  onSave(): Promise<boolean>;
  onDiscard(): void;
  onKeepEditing(): void;
}

export function UnsavedChangesSheet({
  isVisible,
  onSave,
  onDiscard,
  onKeepEditing,
}: UnsavedChangesSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Save your changes?"
      onClose={onKeepEditing}
      footer={
        <>
          <Button
            title="Save"
            onPress={() => onSave().then(isSaved => isSaved || onKeepEditing())}
          />
          <Button title="Discard changes" variant="dangerTinted" onPress={onDiscard} />
          <Button title="Keep editing" variant="outline" onPress={onKeepEditing} />
        </>
      }>
      <AppText color="textSecondary">You’ve changed this document and haven’t saved yet.</AppText>
    </BottomSheet>
  );
}
