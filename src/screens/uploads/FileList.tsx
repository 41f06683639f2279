import type {ReactElement} from 'react';
import {CardGroup, Icon, ListRow} from '../../components';
import type {RejectionReason} from '../../services/uploads/FileRejectedError';
import {formatFileSize} from '../../utils/formatFileSize';
import {REJECTION_MESSAGES} from './uploadMessages';

export interface ListedFile {
  name: string;
  sizeBytes?: number | null;
  rejection: RejectionReason | null;
}

function describeFile({rejection, sizeBytes}: ListedFile): string | undefined {
  if (rejection) {
    return REJECTION_MESSAGES[rejection];
  }
  return sizeBytes ? formatFileSize(sizeBytes) : undefined;
}

/** Names each incoming file, with its size or the reason for its rejection. */
export function FileList({files}: {files: ListedFile[]}): ReactElement {
  return (
    <CardGroup isOutlined>
      {files.map((file, index) => (
        <ListRow
          key={index}
          title={file.name}
          subtitle={describeFile(file)}
          subtitleColor={file.rejection ? 'errorText' : 'textSecondary'}
          leading={
            file.rejection ? (
              <Icon name="file-alert-outline" color="errorText" />
            ) : (
              <Icon name="file-check-outline" color="primaryText" />
            )
          }
        />
      ))}
    </CardGroup>
  );
}
