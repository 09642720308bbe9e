import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system stores this name, and drops a task whose name an update no longer defines. */
const TASK_NAME = 'background-sync';
/** The shortest that Android allows. Both systems also wait for a network, and may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;
/** Android stops a task after 10 minutes, and iOS after a few or when it chooses. */
const TIME_LIMIT_MS = 4 * 60_000;

/** Call while the entry point is evaluated: the system may start the app for the task alone, and render nothing. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    let timer: ReturnType<typeof setTimeout>;
    const timeLimit = new Promise((resolve) => (timer = setTimeout(resolve, TIME_LIMIT_MS)));
    await Promise.race([runTask(), timeLimit]).finally(() => clearTimeout(timer));
    return BackgroundTaskResult.Success;
  });
}

export function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
