import { Component, type ReactNode } from 'react';
import { strings } from '@/i18n/strings';
import { FaultScreen } from './FaultScreen';

type BoundaryState = { hasError: boolean };

/** Sits below the store. The router's own boundary would remount the store and open the database a second time. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FaultScreen {...strings.faults.renderFailed} onRetry={() => this.setState({ hasError: false })} />;
  }
}
