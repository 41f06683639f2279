import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CardGroup, SectionHeader, SegmentedControl} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useStore} from '../../hooks/useStore';
import {runDetached} from '../../utils/logError';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AppearanceSection(): ReactElement {
  const {appearance} = useServices();
  const value = useStore(appearance);
  return (
    <>
      <SectionHeader title="Appearance" />
      <CardGroup style={styles.card}>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={value}
          onChange={newValue =>
            runDetached('Storing the appearance', appearance.setValue(newValue))
          }
        />
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({card: {padding: 12}});
