import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TAG_LENGTH} from '../../../../../server/src/domain/limits';
import {foldText, normalizeTags} from '../../../../../server/src/domain/text';
import {CardGroup, ConfirmSheet, Pill, SectionHeader, TextField} from '../../../../components';
import {useDocumentValues} from '../../../../hooks/useDocumentValues';
import {useIsHiddenByTags} from '../../useIsHiddenByTags';
import {FieldError} from '../fields/FieldError';
import {FlaggedArea} from '../fields/FlaggedArea';
import {PillRow} from '../fields/PillRow';
import type {DocumentEditor} from '../useDocumentEditor';

const MAX_SUGGESTION_COUNT = 6;

export function TagsSection({editor}: {editor: DocumentEditor}): ReactElement {
  const isHiddenByTags = useIsHiddenByTags();
  const {tags: knownTags} = useDocumentValues();
  const [warning, setWarning] = useState({tag: '', isVisible: false});
  const {document, draft} = editor;
  const {tags} = editor.values;
  const {canEdit} = document.permissions;
  const query = foldText(draft.tagText.trim());
  const suggestions = knownTags
    .map(({name}) => name)
    .filter(name => !tags.includes(name) && foldText(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag(tag: string): void {
    editor.setValues({tags: normalizeTags([...tags, tag])});
    setTagText('');
  }

  function setTagText(tagText: string): void {
    editor.updateDraft(current => ({...current, tagText}));
  }

  function listOtherTags(tag: string): string[] {
    return tags.filter(other => other !== tag);
  }

  function requestRemoval(tag: string): void {
    const {uploaderId} = document;
    if (
      !isHiddenByTags({uploaderId, tags}) &&
      isHiddenByTags({uploaderId, tags: listOtherTags(tag)})
    ) {
      setWarning({tag, isVisible: true});
    } else {
      editor.setValues({tags: listOtherTags(tag)});
    }
  }

  function closeWarning(): void {
    setWarning({...warning, isVisible: false});
  }

  return (
    <View ref={editor.scroller.registerField('tags')} collapsable={false}>
      <SectionHeader title="Tags" />
      <CardGroup>
        <FlaggedArea isFlagged={false} style={styles.area}>
          {tags.length > 0 && (
            <PillRow>
              {tags.map(tag => (
                <Pill
                  key={tag}
                  label={tag}
                  accessibilityLabel={`Remove tag ${tag}`}
                  trailingIcon="close"
                  isHighlighted
                  isDisabled={!canEdit}
                  onPress={() => requestRemoval(tag)}
                />
              ))}
            </PillRow>
          )}
          <TextField
            label="Add a tag"
            isLabelHidden
            placeholder="Add a tag"
            value={draft.tagText}
            readOnly={!canEdit}
            maxLength={MAX_TAG_LENGTH}
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={setTagText}
            onSubmitEditing={() => addTag(draft.tagText)}
            onFocus={() => editor.focusField('tags')}
            onBlur={editor.blurField}
          />
          <FieldError code={editor.getError('tags')} />
          {canEdit && suggestions.length > 0 && (
            <PillRow>
              {suggestions.map(tag => (
                <Pill
                  key={tag}
                  label={tag}
                  accessibilityLabel={`Add tag ${tag}`}
                  icon="plus"
                  onPress={() => addTag(tag)}
                />
              ))}
            </PillRow>
          )}
        </FlaggedArea>
      </CardGroup>
      <ConfirmSheet
        isVisible={warning.isVisible}
        title="You’ll lose access to this document"
        message={`You can see it because it’s tagged “${warning.tag}”. Once you save without that tag, only someone else can put it back.`}
        confirmLabel="Remove tag"
        isDestructive
        onConfirm={() => {
          editor.setValues({tags: listOtherTags(warning.tag)});
          closeWarning();
        }}
        onClose={closeWarning}
      />
    </View>
  );
}

const styles = StyleSheet.create({area: {gap: 8, paddingVertical: 12, paddingLeft: 12}});
