export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a queue that runs its tasks one at a time. A failed task does not stop later ones. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
