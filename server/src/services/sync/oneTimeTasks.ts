import type { SyncIndex } from './syncIndex';

/** Work that is due while a condition holds, and that sync must do only once. */
export interface OneTimeTask {
  key: string;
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
    if (previouslyFinished.has(task.key) || (await task.run()))
      finishedKeys.push(task.key);
  }
  index.finishedTaskKeys = finishedKeys;
}
