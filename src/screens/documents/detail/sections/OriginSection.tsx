import type {ReactElement} from 'react';
import {CardGroup, type IconName, ListRow, SectionHeader} from '../../../../components';
import {useAccount} from '../../../../context/AccountContext';
import type {Schemas} from '../../../../types/api';
import type {DocumentDetail} from '../../../../types/documents';
import {formatDateTime} from '../../../../utils/formatDate';
import {formatFileSize} from '../../../../utils/formatFileSize';

const SOURCES: Record<Schemas['DocumentSource'], {label: string; icon: IconName}> = {
  camera: {label: 'Scanned', icon: 'line-scan'},
  import: {label: 'Imported', icon: 'tray-arrow-down'},
  share: {label: 'Shared from another app', icon: 'share-variant-outline'},
  email: {label: 'Received by email', icon: 'email-outline'},
  extension: {label: 'Saved from the browser', icon: 'web'},
  messaging: {label: 'Received as a message', icon: 'message-outline'},
};

interface OriginSectionProps {
  document: DocumentDetail;
  onOpenOriginal(): void;
}

export function OriginSection({document, onOpenOriginal}: OriginSectionProps): ReactElement {
  const {user} = useAccount();
  const {label, icon} = SOURCES[document.source];
  const uploaderName = document.uploaderId === user.id ? 'you' : document.uploaderName;
  const [original, ...otherOriginals] = document.originals;
  return (
    <>
      <SectionHeader title="Where it came from" detail={document.edited ? 'Edited' : undefined} />
      <CardGroup>
        <ListRow
          icon={icon}
          title={uploaderName && !document.mailboxAddress ? `${label} by ${uploaderName}` : label}
          subtitle={[document.mailboxAddress, formatDateTime(document.createdAt)]
            .filter(Boolean)
            .join(' · ')}
        />
        {original && otherOriginals.length === 0 && (
          <ListRow
            icon="file-outline"
            title={original.fileName}
            subtitle={`${document.isStructured ? 'E-invoice' : 'Original'} · ${formatFileSize(original.sizeBytes)}`}
            onPress={onOpenOriginal}
          />
        )}
      </CardGroup>
    </>
  );
}
