import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {SCREEN_MARGIN} from '../theme';
import {ErrorState} from './ErrorState';
import {OfflineBanner} from './OfflineBanner';
import {ScrollScreen} from './ScrollScreen';
import {SkeletonList} from './Skeleton';

interface QueryScreenProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPending' | 'isFetching'> & {
    refetch(): Promise<unknown>;
  };
  offlineMessage: string;
  /** Applied once `query` has data. */
  contentStyle?: StyleProp<ViewStyle>;
  children(data: Data): ReactNode;
}

/** The body of a screen that shows one query, with its loading, error and offline states. */
export function QueryScreen<Data>({
  query,
  offlineMessage,
  contentStyle,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const {data, error, isPending, isFetching, refetch} = query;
  return (
    <>
      <OfflineBanner message={offlineMessage} />
      <ScrollScreen
        onRefresh={refetch}
        contentStyle={[styles.content, data !== undefined && contentStyle]}>
        {data !== undefined && children(data)}
        {isPending && <SkeletonList rowCount={3} />}
        {data === undefined && error && (
          <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
        )}
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({content: {paddingTop: SCREEN_MARGIN}});
