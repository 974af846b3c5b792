import { Component } from 'react';

import { ErrorState } from '../../components';
import { RecoveryFrame } from './RecoveryFrame';

/** Replaces a tree that threw while rendering with a way to mount it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryFrame>
        <ErrorState
          title="Something went wrong"
          message="Kinora couldn’t show that screen. Your videos and progress are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </RecoveryFrame>
    );
  }
}
