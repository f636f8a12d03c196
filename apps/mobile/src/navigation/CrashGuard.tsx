import { Component, type ReactNode } from 'react';
import { Empty } from '@/components';
import { queryClient, reportCrash } from '@/services';
import { Launch } from './Launch';

export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly startAgain = (): void => {
    queryClient.clear();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Launch>
        <Empty
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="This screen stopped working. Everything you had saved is still there."
          action={{ label: 'Back to the start', onPress: this.startAgain }}
        />
      </Launch>
    );
  }
}
