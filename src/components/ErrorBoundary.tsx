import { Component, type ReactNode } from 'react';
import { ErrorState } from './ui/EmptyState';
import { ScrollScreen } from './ui/Screen';

/** Replaces a tree that failed to render with Try again. The store, and so all data, is above it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScrollScreen>
        <ErrorState
          error={{ code: 'screen_failed' }}
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </ScrollScreen>
    );
  }
}
