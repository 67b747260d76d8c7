import { useState } from "react";

// Gives a view's size, and the onLayout that keeps it up to date.
export default function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, (event) => setSize(event.nativeEvent.layout)];
}
