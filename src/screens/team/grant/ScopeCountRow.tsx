import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';
import type {PreviewScope} from '../../../services/api/documentsApi';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {useScopeCount} from './useScopeCount';

/** The live count of the documents in `previewScope`. It opens their list. */
export function ScopeCountRow({previewScope}: {previewScope: PreviewScope}): ReactElement {
  const navigation = useNavigation();
  const {data, isError, refetch} = useScopeCount(previewScope);
  return (
    <Touchable
      accessibilityHint={isError ? undefined : 'Shows these documents'}
      onPress={() => (isError ? refetch() : navigation.navigate('ScopePreview', {previewScope}))}
      style={styles.row}>
      <Icon name="eye-outline" size={18} color="textSecondary" />
      <AppText aria-live="polite" variant="bodySmall" color="textSecondary" style={styles.text}>
        {isError && 'Couldn’t count their documents. Retry'}
        {!isError && !data && 'Counting their documents…'}
        {!isError && data && (
          <>
            They will see{' '}
            <AppText variant="label" isTabular>
              {data.visibleCount.toLocaleString()} of {data.totalCount.toLocaleString()}
            </AppText>{' '}
            {data.totalCount === 1 ? 'document' : 'documents'}.
          </>
        )}
      </AppText>
      <Icon name={isError ? 'refresh' : 'chevron-right'} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: -4,
  },
  text: {flex: 1},
});
