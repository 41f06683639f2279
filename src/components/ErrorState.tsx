import type {ReactElement} from 'react';
import {hasErrorCode} from '../services/api/ApiError';
import {type ErrorMessages, getErrorMessage} from '../services/api/getErrorMessage';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  messages?: ErrorMessages;
  onRetry(): void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = 'Couldn’t load this',
  error,
  messages,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const isUnreachable = hasErrorCode(error, 'network_error');
  return (
    <EmptyState
      title={title}
      message={getErrorMessage(error, messages)}
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'primary' : 'error'}>
      <Button
        title="Retry"
        icon="refresh"
        variant="tinted"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
