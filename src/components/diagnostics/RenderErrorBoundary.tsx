import { Component, type PropsWithChildren, type ReactNode } from "react";

import { RenderErrorScreen } from "./RenderErrorScreen";

type RenderErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;
type RenderErrorBoundaryState = { hasError: boolean };

/** Replaces `children` after a render error. Restarting mounts them again, the lock included. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state: RenderErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
