/** Returns `enqueue(task)`, which runs async tasks one at a time and returns each one's promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives a rejection through `result`; the queue continues.
    lastTask = result.catch(() => {});
    return result;
  };
}
