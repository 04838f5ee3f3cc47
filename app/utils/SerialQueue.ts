/** Runs asynchronous tasks one at a time, in the order in which they were enqueued. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve()

  enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(runTask)
    // The caller receives the rejection; the queue continues with the next task.
    this.tail = result.catch(() => undefined)
    return result
  }
}
