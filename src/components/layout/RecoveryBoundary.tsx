import { Component, type ReactNode } from 'react';

import { BrandBar } from './BrandBar';
import { FailurePage } from './FailurePage';

/** Replaces its children with a recovery page after a render error. "Try again" remounts them. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailurePage
        header={<BrandBar />}
        title="Something went wrong"
        message="Your race and every recorded passage are safe on this phone. If you were scanning, scan the code again."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
