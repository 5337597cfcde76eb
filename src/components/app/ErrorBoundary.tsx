import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen, ScrollContent } from '@/components/ui';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  /** Leaves a screen that keeps failing. */
  onBack?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="construct-outline"
            tone="warning"
            title="Something went wrong"
            message="This screen couldn't be shown. Your saved projects are safe."
          >
            <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
            {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
