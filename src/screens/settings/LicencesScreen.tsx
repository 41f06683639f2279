import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import fontLicences from '../../assets/fontLicences.json';
import {AppText, CardGroup, Icon, ListRow, ScrollScreen, SectionHeader} from '../../components';
import {SCREEN_MARGIN} from '../../theme';

function LicenceRow({name, licence, paragraphs}: (typeof fontLicences)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={name}
        subtitle={licence}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
            label={isExpanded ? 'Hide licence' : 'Show licence'}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText selectable variant="caption" color="textSecondary" style={styles.text}>
          {paragraphs.join('\n\n')}
        </AppText>
      )}
    </View>
  );
}

export function LicencesScreen(): ReactElement {
  return (
    <ScrollScreen>
      <SectionHeader title="Fonts" />
      <CardGroup>
        {fontLicences.map(font => (
          <LicenceRow key={font.name} {...font} />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
