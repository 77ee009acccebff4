import {Component, type ReactNode} from 'react';

import type {CrashReporter} from '../../services/CrashReporter';
import {CrashScene} from '.';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Reports a render error and offers to mount `children` again. The store is unaffected. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {hasCrashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasCrashed: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return <CrashScene onRestart={() => this.setState({hasCrashed: false})} />;
  }
}
