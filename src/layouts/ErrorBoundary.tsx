import { Component, type ReactNode } from 'react';

import { ScreenLayout } from './ScreenLayout';
import { EmptyState } from '../ui/EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount `children` afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="Your karts and runs are still on this device."
          action={{ label: 'Back to Pitjet', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScreenLayout>
    );
  }
}
