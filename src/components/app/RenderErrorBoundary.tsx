import { Component, type ReactNode } from 'react';
import { RenderErrorScreen } from './RenderErrorScreen';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Shows a recovery screen after a render error. Retrying mounts `children` from the start. */
export class RenderErrorBoundary extends Component<Props, State> {
  override state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
