export type Serial = <Result>(task: () => Promise<Result>) => Promise<Result>;

// Runs tasks one at a time in the order given. A task's failure goes to its caller alone.
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
