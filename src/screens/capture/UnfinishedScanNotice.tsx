import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Button, Notice} from '../../components';
import {formatCount} from '../../utils/formatCount';
import {useDraft} from './useDraft';

/** Offers the active workspace's unfinished scan for resuming. Renders nothing without one. */
export function UnfinishedScanNotice({style}: {style?: StyleProp<ViewStyle>}): ReactElement | null {
  const navigation = useNavigation();
  const {pages} = useDraft().draft;
  if (pages.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="file-document-edit-outline"
      title="Unfinished scan"
      message={`${formatCount(pages.length, 'page is', 'pages are')} saved but not sent yet.`}
      style={[styles.notice, style]}>
      <Button title="Resume scan" size="small" onPress={() => navigation.navigate('Capture')} />
    </Notice>
  );
}

const styles = StyleSheet.create({notice: {marginTop: 12}});
