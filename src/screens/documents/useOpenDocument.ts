import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';

interface OpenDocument {
  /** The document of the detail pane. */
  openDocumentId: string | null;
  openDocument(documentId: string | null): void;
}

/** Opens a document in the pane of a wide layout, or on its own screen, and follows a resize. */
export function useOpenDocument(isWide: boolean): OpenDocument {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [openDocumentId, setOpenDocumentId] = useState<string | null>(null);
  const isPushedRef = useRef(false);

  useEffect(() => {
    if (!isFocused || openDocumentId === null) {
      return;
    }
    if (isWide) {
      isPushedRef.current = false;
    } else if (isPushedRef.current) {
      // The user has returned from the detail screen to the narrow list.
      isPushedRef.current = false;
      setOpenDocumentId(null);
    } else {
      isPushedRef.current = true;
      navigation.navigate('DocumentDetail', {documentId: openDocumentId});
    }
  }, [isFocused, isWide, navigation, openDocumentId]);

  const openDocument = useCallback((documentId: string | null) => {
    isPushedRef.current = false;
    setOpenDocumentId(documentId);
  }, []);

  return {openDocumentId, openDocument};
}
