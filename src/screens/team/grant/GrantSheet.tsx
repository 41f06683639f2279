import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {BottomSheet, Button, Notice} from '../../../components';
import type {AccessGrant} from '../../../services/team/createTeamService';
import type {Role} from '../../../types/api';
import {GrantFields} from './GrantFields';
import {ScopeCountRow} from './ScopeCountRow';
import {createPreviewScope} from './useScopeCount';

interface GrantSheetProps {
  isVisible: boolean;
  title: string;
  roles: readonly Role[];
  grant: AccessGrant;
  /** The person whose own uploads the count includes. */
  userId: string | null;
  errorMessage: string | undefined;
  submitLabel: string;
  isSubmitting: boolean;
  onChange(grant: AccessGrant): void;
  onSubmit(): void;
  onClose(): void;
  /** Shown above the role. */
  children: ReactNode;
}

/** Edits a role and a scope. It is hidden while the list of the scope's documents is open. */
export function GrantSheet(props: GrantSheetProps): ReactElement {
  const {roles, grant, userId, errorMessage} = props;
  const isScreenFocused = useIsFocused();
  return (
    <BottomSheet
      isVisible={props.isVisible && isScreenFocused}
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          {errorMessage ? (
            <Notice tone="error" message={errorMessage} />
          ) : (
            <ScopeCountRow previewScope={createPreviewScope(grant, userId)} />
          )}
          <Button
            title={props.submitLabel}
            isLoading={props.isSubmitting}
            onPress={props.onSubmit}
          />
        </>
      }>
      {props.children}
      <GrantFields roles={roles} grant={grant} onChange={props.onChange} />
    </BottomSheet>
  );
}
