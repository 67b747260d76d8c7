import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";
import Spinner from "./Spinner.jsx";

// Calls `children` with a query's data once it is there.
export default function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return (
      <EmptyState>
        <Spinner label="Loading" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not read this phone’s storage"
      message={query.error.message}
    >
      <Button label="Try Again" onPress={query.refetch} />
    </EmptyState>
  );
}
