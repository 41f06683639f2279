import type {ReactElement} from 'react';
import {type IconName} from '../../../components';
import {Thumbnail} from '../../../components/Thumbnail';
import {useDocumentFile} from '../../../hooks/useDocumentFile';
import {getThumbnailFile} from '../../../services/cache/documentFiles';
import type {DocumentSummary} from '../../../types/documents';

const FILE_KIND_ICONS: Record<DocumentSummary['fileKind'], IconName> = {
  image: 'receipt-text-outline',
  pdf: 'file-pdf-box',
  xml: 'file-code-outline',
};

export function DocumentThumbnail({document}: {document: DocumentSummary}): ReactElement {
  const {uri} = useDocumentFile(getThumbnailFile(document));
  return <Thumbnail uri={uri} icon={FILE_KIND_ICONS[document.fileKind]} />;
}
