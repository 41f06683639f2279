import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

interface OpenDocumentState {
  documentId: string;
  /** `pushing` lasts from the navigation until the detail screen has the focus. */
  location: 'pane' | 'pushing' | 'screen';
}

interface OpenDocument {
  /** The document of the detail pane. Null in a narrow layout. */
  paneDocumentId: string | null;
  openDocument(documentId: string | null): void;
}

/** Opens a document in the pane of a wide layout, or on its own screen, and follows a resize. */
export function useOpenDocument(isWide: boolean): OpenDocument {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [state, setState] = useState<OpenDocumentState | null>(null);

  useEffect(() => {
    if (state?.location === 'pane' && isFocused && !isWide) {
      setState({...state, location: 'pushing'});
      navigation.navigate('DocumentDetail', {documentId: state.documentId});
    } else if (state?.location === 'pushing' && !isFocused) {
      setState({...state, location: 'screen'});
    } else if (state?.location === 'screen' && isFocused) {
      setState(isWide ? {...state, location: 'pane'} : null);
    }
  }, [isFocused, isWide, navigation, state]);

  const openDocument = useCallback(
    (documentId: string | null) => setState(documentId ? {documentId, location: 'pane'} : null),
    [],
  );

  return {
    paneDocumentId: isWide && state?.location === 'pane' ? state.documentId : null,
    openDocument,
  };
}
