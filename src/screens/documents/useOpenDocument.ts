import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import type {TabScreenProps} from '../../navigation/types';

type DocumentsProps = TabScreenProps<'Documents'>;

interface OpenDocument {
  /** The document of the detail pane. Null in a narrow layout. */
  paneDocumentId: string | null;
  /** Null closes the pane. */
  openDocument(documentId: string | null): void;
}

/** Opens a document in the pane of a wide layout, and on its own screen in a narrow one. */
export function useOpenDocument(isWide: boolean): OpenDocument {
  const navigation = useNavigation<DocumentsProps['navigation']>();
  const paneDocumentId = useRoute<DocumentsProps['route']>().params?.paneDocumentId ?? null;
  const isFocused = useIsFocused();

  const openDocument = useCallback(
    (documentId: string | null) => {
      navigation.setParams({paneDocumentId: isWide && documentId ? documentId : undefined});
      if (documentId && !isWide) {
        navigation.navigate('DocumentDetail', {documentId, isFromList: true});
      }
    },
    [isWide, navigation],
  );

  useEffect(() => {
    if (paneDocumentId && isFocused && !isWide) {
      openDocument(paneDocumentId);
    }
  }, [isFocused, isWide, openDocument, paneDocumentId]);

  return {paneDocumentId: isWide ? paneDocumentId : null, openDocument};
}
