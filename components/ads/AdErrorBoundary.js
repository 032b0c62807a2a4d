import { Component } from "react";

/** Keeps an exception in the ad network's component from replacing the screen. */
export class AdErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
