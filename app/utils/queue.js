// Runs tasks one after another. A task that fails does not hold up the next.
export function createQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
