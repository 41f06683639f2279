import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState, Notice, OfflineBanner} from '../../components';
import {useServerDocuments} from '../../hooks/useServerDocuments';
import type {RootScreenProps} from '../../navigation/types';
import {CONTENT_COLUMN, makeStyles, SCREEN_MARGIN} from '../../theme';
import {DocumentCardList} from '../documents/list/DocumentCardList';
import {useScopeCount} from './grant/useScopeCount';
import {describeScope} from './teamText';
import {useMailboxAddresses} from './useTeam';

/** The documents that another person sees, or would see, as the server lists them. */
export function ScopePreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ScopePreview'>): ReactElement {
  const {previewScope} = route.params;
  const styles = useStyles();
  const list = useServerDocuments({previewScope});
  const counts = useScopeCount(previewScope).data;
  const scopeText = describeScope(previewScope, useMailboxAddresses(), 'their own uploads');
  return (
    <>
      <OfflineBanner message="You’re offline. This list needs a connection." />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.summary}
        contentContainerStyle={styles.summaryContent}>
        <Notice
          icon="eye-outline"
          title={
            counts &&
            `${counts.visibleCount.toLocaleString()} of ${counts.totalCount.toLocaleString()} in this workspace`
          }
          message={`They see ${scopeText}, including any added later.`}
        />
      </ScrollView>
      <DocumentCardList
        list={list}
        bottomInset={useSafeAreaInsets().bottom + SCREEN_MARGIN}
        onOpen={documentId => navigation.navigate('DocumentDetail', {documentId})}
        emptyState={
          <EmptyState
            title="Nothing to see yet"
            message="No document in this workspace fits this access so far."
          />
        }
      />
    </>
  );
}

const useStyles = makeStyles(() => ({
  // Large text or a long list of tags must leave room for the documents.
  summary: {flexGrow: 0, flexShrink: 0, maxHeight: '35%'},
  summaryContent: {...CONTENT_COLUMN, padding: SCREEN_MARGIN, paddingBottom: 4},
}));
