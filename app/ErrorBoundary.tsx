import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Remounts the screens at Home and keeps the runtime, so that writes awaiting a retry are not lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return <FailureScreen error={this.state.error} onRestart={() => this.setState({ error: null })} />;
  }
}
