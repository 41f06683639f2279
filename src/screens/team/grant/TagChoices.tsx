import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TAG_LENGTH} from '../../../../server/src/domain/limits';
import {normalizeTag} from '../../../../server/src/domain/text';
import {Pill, TextField} from '../../../components';
import {useDocumentValues} from '../../../hooks/useDocumentValues';
import {toggleValue} from '../../documents/filters/filterState';
import {ChoicePills} from './ChoicePills';

const MAX_SUGGESTION_COUNT = 8;

interface TagChoicesProps {
  selectedTags: string[];
  onChange(tags: string[]): void;
}

/** Offers the most frequent tags, and a field for any other, including one that is not used yet. */
export function TagChoices({selectedTags, onChange}: TagChoicesProps): ReactElement {
  const usedTags = useDocumentValues().tags.map(({name}) => name);
  const [isFieldRequested, setIsFieldRequested] = useState(false);
  const [text, setText] = useState('');
  const typedTag = normalizeTag(text);
  const suggestions = usedTags.filter(tag => tag.includes(typedTag)).slice(0, MAX_SUGGESTION_COUNT);
  const shownTags = [...new Set([...suggestions, ...selectedTags])];
  const hasField = isFieldRequested || usedTags.length === 0;

  function addTypedTag(): void {
    if (typedTag !== '' && !selectedTags.includes(typedTag)) {
      onChange([...selectedTags, typedTag]);
    }
    setText('');
  }

  return (
    <View style={styles.choices}>
      <ChoicePills>
        {shownTags.map(tag => (
          <Pill
            key={tag}
            label={tag}
            isSelected={selectedTags.includes(tag)}
            onPress={() => onChange(toggleValue(selectedTags, tag))}
          />
        ))}
        {typedTag !== '' && !shownTags.includes(typedTag) && (
          <Pill label={`Add “${typedTag}”`} icon="plus" onPress={addTypedTag} />
        )}
        {!hasField && <Pill label="Other" icon="plus" onPress={() => setIsFieldRequested(true)} />}
      </ChoicePills>
      {hasField && (
        <TextField
          label="Find or add a tag"
          isLabelHidden
          placeholder="Find or add a tag"
          value={text}
          onChangeText={setText}
          maxLength={MAX_TAG_LENGTH}
          autoFocus={isFieldRequested}
          autoCapitalize="none"
          enterKeyHint="done"
          onSubmitEditing={addTypedTag}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({choices: {gap: 8}});
