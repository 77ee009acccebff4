interface SerialQueue {
  /** Runs `task` once every earlier task has resolved or rejected. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let queueTail: Promise<unknown> = Promise.resolve();

  return {
    enqueueTask(task) {
      const result = queueTail.then(task);
      queueTail = Promise.allSettled([result]);
      return result;
    },
  };
}
