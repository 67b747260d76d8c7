import { Component } from "react";

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    const { error } = this.state;
    if (!error) return children;
    return (
      <Fallback error={error} onRetry={() => this.setState({ error: null })} />
    );
  }
}
