import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {foldText} from '../../../server/src/domain/text';
import {AppText, BottomSheet, CardGroup, type IconName, ListRow, RadioRow} from '../../components';
import {SearchField} from '../documents/list/SearchField';

/** A longer list gets a search field, and shows this many matches. */
const MAX_VISIBLE_OPTION_COUNT = 20;

interface ChoiceRowProps {
  label: string;
  icon: IconName;
  options: string[];
  value: string | undefined;
  onChange(value: string): void;
}

/** A row that opens a sheet in which one of `options` is chosen. */
export function ChoiceRow({label, icon, options, value, onChange}: ChoiceRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option => foldText(option).includes(foldText(searchText.trim())));
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  function chooseOption(option: string): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={value ?? 'Not chosen yet'}
        subtitleColor={value ? 'textSecondary' : 'warningText'}
        isDisabled={options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        onClosed={() => setSearchText('')}>
        <View style={styles.content}>
          {options.length > MAX_VISIBLE_OPTION_COUNT && (
            <SearchField label="Search" value={searchText} onChange={setSearchText} />
          )}
          {matches.length > 0 && (
            <CardGroup isOutlined>
              {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
                <RadioRow
                  key={option}
                  title={option}
                  isSelected={option === value}
                  onPress={() => chooseOption(option)}
                />
              ))}
            </CardGroup>
          )}
          {(matches.length === 0 || hiddenCount > 0) && (
            <AppText variant="bodySmall" color="textSecondary" align="center">
              {hiddenCount > 0
                ? `Search to find the other ${hiddenCount}.`
                : 'Nothing matches your search.'}
            </AppText>
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({content: {gap: 12}});
