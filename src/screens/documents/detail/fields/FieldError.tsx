import type {ReactElement} from 'react';
import type {ValidationErrorCode} from '../../../../../server/src/domain/validation';
import {AppText} from '../../../../components';
import {VALIDATION_MESSAGES} from './fieldText';

export function FieldError({code}: {code?: ValidationErrorCode}): ReactElement | null {
  return code ? (
    <AppText role="alert" aria-live="polite" variant="caption" color="errorText">
      {VALIDATION_MESSAGES[code]}
    </AppText>
  ) : null;
}
