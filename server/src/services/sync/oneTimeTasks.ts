import type { SyncIndex } from './syncIndex';

/** Work that is due while a condition holds, and that sync must do only once. */
export interface OneTimeTask {
  key: string;
  /** True if the task's subject has changed, so that an earlier run does not count. */
  isInvalidated?: boolean;
  /** Resolves to false if the next sync must try again. */
  run(): Promise<boolean>;
}

/** Runs the `dueTasks` that have not finished, and forgets the keys that are no longer due. */
export async function runOneTimeTasks(
  index: SyncIndex,
  dueTasks: readonly OneTimeTask[],
): Promise<void> {
  const previouslyFinished = new Set(index.finishedTaskKeys);
  const finishedKeys: string[] = [];
  for (const task of dueTasks) {
    const isFinished = previouslyFinished.has(task.key) && !task.isInvalidated;
    if (isFinished || (await task.run())) finishedKeys.push(task.key);
  }
  index.finishedTaskKeys = finishedKeys;
}
