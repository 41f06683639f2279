import {Component, type ReactNode} from 'react';
import {logError} from '../utils/logError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScrollScreen} from './ScrollScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render. The services, and so the upload queue, keep running. */
export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: Error): void {
    logError('Rendering', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Your scans are safe on this device. Try again to carry on.">
          <Button title="Try again" onPress={() => this.setState({hasError: false})} />
        </EmptyState>
      </ScrollScreen>
    );
  }
}
