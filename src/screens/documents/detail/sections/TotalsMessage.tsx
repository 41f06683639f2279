import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Pill} from '../../../../components';
import type {DocumentDetail} from '../../../../types/documents';
import {FlaggedArea} from '../fields/FlaggedArea';
import {PillRow} from '../fields/PillRow';
import type {DocumentEditor} from '../useDocumentEditor';
import {describeTotalsProblem} from './totalsProblem';

export function hasTotalsFlag({flagReasons}: DocumentDetail): boolean {
  return Object.values(flagReasons).some(
    reason => reason === 'totals_mismatch' || reason === 'line_items_mismatch',
  );
}

export function TotalsMessage({editor}: {editor: DocumentEditor}): ReactElement {
  const problem = describeTotalsProblem(editor.preview);
  return (
    <FlaggedArea isFlagged={problem !== null} style={styles.area}>
      <AppText
        aria-live="polite"
        variant="bodySmall"
        weight="medium"
        color={problem ? 'warningText' : 'successText'}>
        {problem?.message ?? 'The amounts add up now.'}
      </AppText>
      {problem && editor.document.permissions.canEdit && (
        <PillRow>
          {problem.fixes.map(fix => (
            <Pill key={fix.label} label={fix.label} onPress={() => editor.setValues(fix.changes)} />
          ))}
        </PillRow>
      )}
    </FlaggedArea>
  );
}

const styles = StyleSheet.create({area: {paddingVertical: 10}});
