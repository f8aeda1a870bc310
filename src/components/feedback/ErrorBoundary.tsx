import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

type Props = { readonly children: ReactNode };
type State = { readonly hasError: boolean };

/** Shows the crash screen after a render error. Restart mounts the children again, with new state. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
