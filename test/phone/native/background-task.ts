import { randomUUID } from 'node:crypto';
import { beforeEach } from '@jest/globals';
import { defineExpoModule, emitExpoEvent } from '../support/native-registry';

const EVENT_NAME = 'TaskManager.executeTask';

/** The options of each registered task, by name. */
export const backgroundTasks = new Map();
/** By event id. */
const finishCallbacks = new Map();

beforeEach(() => backgroundTasks.clear());

/** Runs the registered tasks in the current process, as the system does, and returns their results. */
export function runBackgroundTasks() {
  const runTask = (taskName) =>
    new Promise((resolve) => {
      const eventId = randomUUID();
      finishCallbacks.set(eventId, resolve);
      emitExpoEvent('ExpoTaskManager', EVENT_NAME, {
        data: {},
        error: null,
        executionInfo: { eventId, taskName },
      });
    });
  return Promise.all(Array.from(backgroundTasks.keys(), runTask));
}

const unregisterTaskAsync = async (name) => void backgroundTasks.delete(name);

defineExpoModule('ExpoTaskManager', () => ({
  EVENT_NAME,
  isTaskRegisteredAsync: async (name) => backgroundTasks.has(name),
  notifyTaskFinishedAsync: async (_name, { eventId, result }) => finishCallbacks.get(eventId)(result),
  unregisterTaskAsync,
}));

defineExpoModule('ExpoBackgroundTask', () => ({
  // `BackgroundTaskStatus.Available`
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void backgroundTasks.set(name, options),
  unregisterTaskAsync,
}));
