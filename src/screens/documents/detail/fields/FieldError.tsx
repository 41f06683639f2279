import type {ReactElement} from 'react';
import {AppText} from '../../../../components';
import type {DraftErrorCode} from '../../../../services/edits/drafts';
import {VALIDATION_MESSAGES} from './fieldText';

export function FieldError({code}: {code?: DraftErrorCode}): ReactElement | null {
  return code ? (
    <AppText role="alert" aria-live="polite" variant="caption" color="errorText">
      {VALIDATION_MESSAGES[code]}
    </AppText>
  ) : null;
}
