// Replaces its children with `Fallback` after a render error. React itself logs the error.

import { Component, type ComponentType, type ReactNode } from 'react';

export interface FallbackProps {
  /** Mounts the children again. */
  onReset(): void;
}

interface ErrorBoundaryProps {
  Fallback: ComponentType<FallbackProps>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
