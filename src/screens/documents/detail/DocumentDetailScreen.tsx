import {type NavigationAction, useIsFocused, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useEffect, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import type {RootScreenProps} from '../../../navigation/types';
import {getDocumentTitle} from '../list/documentText';
import {DocumentDetailView} from './DocumentDetailView';
import {useEditedDocument} from './useEditedDocument';

function createMenuButton(onPress: () => void): () => ReactElement {
  return () => (
    <IconButton icon="dots-vertical" label="More actions" color="onPrimary" onPress={onPress} />
  );
}

export function DocumentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentDetail'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isMovingToPane = useIsWideLayout() && isFocused && route.params.isFromList === true;
  const detail = useEditedDocument(route.params.documentId);
  const {document, hasUnsavedChanges} = detail;
  const title = document && getDocumentTitle(document);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  /** The navigation that runs as soon as nothing is unsaved. */
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: title ?? 'Document',
      // Dragging the page to the right must not go back.
      fullScreenGestureEnabled: false,
      headerRight: title === null ? undefined : createMenuButton(() => setIsMenuVisible(true)),
    });
  }, [navigation, title]);

  // The pane continues with the same draft, so moving there needs no question.
  usePreventRemove(hasUnsavedChanges && !isMovingToPane, ({data}) =>
    setDeferredAction(data.action),
  );
  useEffect(() => {
    if (isMovingToPane) {
      const params = {paneDocumentId: route.params.documentId};
      navigation.popTo('Tabs', {screen: 'Documents', params});
    }
  }, [isMovingToPane, navigation, route.params.documentId]);
  useEffect(() => {
    if (deferredAction && !hasUnsavedChanges && isFocused) {
      setDeferredAction(null);
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, hasUnsavedChanges, isFocused, navigation]);

  return (
    <View style={[styles.screen, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      <DocumentDetailView
        detail={detail}
        onRemoved={() => setDeferredAction({type: 'GO_BACK'})}
        host={{
          bottomInset: insets.bottom,
          isMenuVisible,
          isAskingToSave: deferredAction !== null && hasUnsavedChanges,
          onCloseMenu: () => setIsMenuVisible(false),
          onKeepEditing: () => setDeferredAction(null),
          onOpenDocument: documentId => navigation.push('DocumentDetail', {documentId}),
          onReviewNext: documentId => navigation.setParams({documentId}),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
