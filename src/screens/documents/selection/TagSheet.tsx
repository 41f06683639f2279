import {type ReactElement, useState} from 'react';
import {MAX_TAG_LENGTH} from '../../../../server/src/domain/limits';
import {foldText, normalizeTag, normalizeTags} from '../../../../server/src/domain/text';
import {BottomSheet, Button, Notice, Pill, TextField} from '../../../components';
import {useDocumentValues} from '../../../hooks/useDocumentValues';
import {type BulkEdit, getBulkChanges} from '../../../services/edits/queueBulkEdit';
import type {ListedDocument} from '../../../types/documents';
import {formatCount} from '../../../utils/formatCount';
import {PillGroup} from '../filters/PillGroup';
import {useIsHiddenByTags} from '../useIsHiddenByTags';
import {type BulkSheetProps, useBulkAction} from './useBulkAction';

const MAX_SUGGESTION_COUNT = 12;

/** True adds the tag to every document and false removes it. Other tags stay as they are. */
type TagChoices = ReadonlyMap<string, boolean>;

interface TagPillsProps {
  documents: ListedDocument[];
  choices: TagChoices;
  typedTag: string;
  onChoose(tag: string, isAdded: boolean): void;
}

function TagPills({documents, choices, typedTag, onChoose}: TagPillsProps): ReactElement | null {
  const presentTags = documents.flatMap(({tags}) => tags);
  const suggestedTags = useDocumentValues()
    .tags.map(({name}) => name)
    .filter(name => foldText(name).includes(foldText(typedTag)))
    .slice(0, MAX_SUGGESTION_COUNT);
  const tags = [...new Set([...presentTags, ...suggestedTags, ...choices.keys()])];
  return tags.length === 0 ? null : (
    <PillGroup title="Tick a tag to add it, untick it to remove it">
      {tags.map(tag => {
        const taggedCount = presentTags.filter(other => other === tag).length;
        const isSelected = choices.get(tag) ?? taggedCount === documents.length;
        const isMixed = !choices.has(tag) && !isSelected && taggedCount > 0;
        return (
          <Pill
            key={tag}
            label={isMixed ? `${tag} (on ${taggedCount})` : tag}
            icon={isMixed ? 'minus' : undefined}
            isSelected={isSelected}
            onPress={() => onChoose(tag, !isSelected)}
          />
        );
      })}
    </PillGroup>
  );
}

export function TagSheet(props: BulkSheetProps): ReactElement {
  const {isVisible, documents} = props;
  const {applyAction, isPending, errorMessage, closeSheet} = useBulkAction(props);
  const isHiddenByTags = useIsHiddenByTags();
  const [choices, setChoices] = useState<TagChoices>(new Map());
  const [text, setText] = useState('');
  const typedTag = normalizeTag(text);
  const addedTags = normalizeTags([
    ...[...choices.keys()].filter(tag => choices.get(tag)),
    typedTag,
  ]);
  const removedTags = [...choices.keys()].filter(tag => !addedTags.includes(tag));
  const action: BulkEdit = {type: 'tag', addedTags, removedTags};
  const hiddenCount = documents.filter(document =>
    isHiddenByTags({...document, ...getBulkChanges(document, action)}),
  ).length;

  function chooseTag(tag: string, isAdded: boolean): void {
    setChoices(new Map(choices).set(tag, isAdded));
    setText('');
  }

  function resetForm(): void {
    setChoices(new Map());
    setText('');
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Tag ${formatCount(documents.length, 'document')}`}
      onClose={closeSheet}
      onClosed={resetForm}
      footer={
        <Button
          title={hiddenCount > 0 ? 'Save and lose access' : 'Save tags'}
          variant={hiddenCount > 0 ? 'danger' : 'primary'}
          isLoading={isPending}
          isDisabled={addedTags.length + removedTags.length === 0}
          onPress={() => applyAction(documents, action)}
        />
      }>
      <TextField
        label="New tag"
        placeholder="For example, travel"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typedTag !== '' && chooseTag(typedTag, true)}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_TAG_LENGTH}
        returnKeyType="done"
      />
      <TagPills documents={documents} choices={choices} typedTag={typedTag} onChoose={chooseTag} />
      {hiddenCount > 0 && (
        <Notice
          tone="warning"
          message={`You see ${formatCount(hiddenCount, 'document')} here only through a tag you’re removing. After saving, you’ll no longer have access.`}
        />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </BottomSheet>
  );
}
