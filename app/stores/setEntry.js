// Sets one entry of an object in a store, or removes it for `undefined`.
export function setEntry(store, field, key, value) {
  const { [key]: old, ...others } = store.getState()[field];
  if (old === value) return;
  const entries = value === undefined ? others : { ...others, [key]: value };
  store.setState({ [field]: entries });
}
