import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { setAppState } from './native/app-state';
import { backgroundTasks, runBackgroundTasks } from './native/background-task';
import { network } from './native/network';
import { notifications, showScheduledNotifications, tapNotification } from './native/notifications';
import { keychain, setKeychainLocked } from './native/secure-store';
import { signIn, submitSignIn } from './support/actions';
import { killApp, launchApp, requireFromApp, startAppProcess } from './support/app-process';
import { takeConsoleProblems } from './support/console';
import { organization } from './support/fixtures';
import { findButton, findText, listTexts, press, waitUntil } from './support/screen';

const UNSENT_TITLE = 'Your work has not been sent';
const REJECTION_TITLE = '1 change needs your attention';
const OFFER_TITLE = 'Get reminders on this phone?';

let bin;

beforeEach(async () => {
  bin = await organization.createBin({ quantity: 5 });
});

function getClient() {
  return requireFromApp('jotai').getDefaultStore().get(requireFromApp('@/data/hooks/use-client').clientAtom);
}

function buildIssue(qty) {
  return { kind: 'issue', property_id: organization.propertyId, lines: [{ bin_id: bin.id, qty }] };
}

const listTitles = (requests) => Array.from(requests.values(), ({ content }) => content.title);

/** Signs in and records an issue with no signal. The app's own retries stop, as they do once it is suspended. */
async function issueOffline(qty = 2) {
  await signIn(organization.technician);
  network.isOnline = false;
  const client = getClient();
  client.scheduler.stop();
  await client.queueCommands([buildIssue(qty)]);
  await client.flushChanges();
}

/** Kills the app, and starts it as the system does for a task: with a network and no screen. */
async function restartHeadless() {
  await killApp();
  network.isOnline = true;
  setAppState('background');
  return startAppProcess();
}

async function signOut() {
  await getClient().signOut();
  await findButton('Sign in');
}

describe('sync', () => {
  test('leaving the foreground sends the outbox', async () => {
    await issueOffline();
    network.isOnline = true;

    setAppState('background');

    await waitUntil(async () => expect(await organization.getQuantity(bin)).toBe(3));
  });

  test('concurrent writes finish while Android pauses the timers of an app in the background', async () => {
    const upload = { receipt_id: randomUUID(), photo_id: randomUUID(), location_id: organization.vanId };
    await issueOffline();
    const client = getClient();
    const startTimer = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    let finishedCount = 0;

    for (const write of [
      client.queueCommands([buildIssue(1)]),
      client.queuePhoto(upload, Uint8Array.of(1)),
    ]) {
      void write.then(() => finishedCount++);
    }

    await waitUntil(() => expect(finishedCount).toBe(2)).finally(() => startTimer.mockRestore());
  });

  test('the task sends the outbox of an app that was killed', async () => {
    await issueOffline();
    await restartHeadless();

    await runBackgroundTasks();

    expect(await organization.getQuantity(bin)).toBe(3);
  });

  test('the task uploads a large photo in chunks', async () => {
    const { createLargePhoto } = await host.importSource('test/support/receipts.ts');
    const upload = { receipt_id: randomUUID(), photo_id: randomUUID(), location_id: organization.vanId };
    await issueOffline();
    await getClient().queuePhoto(upload, new Uint8Array(await createLargePhoto(200_000)));
    await restartHeadless();

    await runBackgroundTasks();

    expect(await organization.findRows('receipts')).toMatchObject([{ id: upload.receipt_id }]);
    expect(network.requests.map(({ path }) => path)).not.toContain('/receipts/upload');
  });

  test('the task uses the client of an app that is still running', async () => {
    await issueOffline();
    const client = getClient();
    network.isOnline = true;

    await runBackgroundTasks();

    expect(getClient()).toBe(client);
    expect(await organization.getQuantity(bin)).toBe(3);
  });

  test('opening the app while the task starts opens the store once', async () => {
    await issueOffline();
    const App = await restartHeadless();
    const openStorage = jest.spyOn(requireFromApp('@/device/platform').devicePlatform, 'openStorage');

    const tasks = runBackgroundTasks();
    render(createElement(App));
    await Promise.all([tasks, findButton('Settings')]);

    expect(openStorage.mock.calls.filter(([name]) => !name.endsWith('-search'))).toHaveLength(1);
  });

  test('an app that the task started before the first unlock opens after it', async () => {
    await issueOffline();
    setKeychainLocked(true);
    render(createElement(await restartHeadless()));
    await runBackgroundTasks();
    await findText("Can't save on this device");
    expect(takeConsoleProblems().join()).toContain('User interaction is not allowed');

    setKeychainLocked(false);
    setAppState('active');

    await waitUntil(async () => expect(await organization.getQuantity(bin)).toBe(3));
  });

  test('signing out unregisters the task', async () => {
    await issueOffline();
    expect(backgroundTasks.size).toBe(1);

    await signOut();

    await waitUntil(() => expect(backgroundTasks.size).toBe(0));
  });

  test("the task does not send the previous member's work", async () => {
    await issueOffline();
    await signOut();
    network.isOnline = true;
    await submitSignIn(organization.manager);
    await findButton('Settings');
    await restartHeadless();

    expect(await runBackgroundTasks()).toHaveLength(1);

    expect(await organization.getQuantity(bin)).toBe(5);
  });
});

describe('the offer of notifications', () => {
  test('schedules the reminder when it is accepted', async () => {
    await issueOffline();

    await press('Turn on');

    await waitUntil(() => expect(listTitles(notifications.scheduled)).toEqual([UNSENT_TITLE]));
    await waitUntil(() => expect(listTexts()).not.toContain(OFFER_TITLE));
  });

  test('can be declined, and accepted later in Settings', async () => {
    await issueOffline();
    await press('Not now');
    await waitUntil(() => expect(listTexts()).not.toContain(OFFER_TITLE));
    expect(notifications.permission).toBe('undetermined');

    await press('Settings');
    await press(/Notifications are off/);

    await findText('Notifications are on');
  });

  test("is replaced by a permission from the system's settings", async () => {
    notifications.permission = 'denied';
    await issueOffline();

    notifications.permission = 'granted';
    setAppState('active');

    await waitUntil(() => expect(listTitles(notifications.scheduled)).toEqual([UNSENT_TITLE]));
  });
});

describe('a notification', () => {
  beforeEach(() => {
    notifications.permission = 'granted';
  });

  test('of unsent work is withdrawn when the task sends it', async () => {
    await issueOffline();
    showScheduledNotifications();
    expect(listTitles(notifications.shown)).toEqual([UNSENT_TITLE]);
    await restartHeadless();

    await runBackgroundTasks();

    expect([...notifications.shown, ...notifications.scheduled]).toEqual([]);
  });

  test('of a rejection that the task finds opens its card from a cold start', async () => {
    await issueOffline(5);
    await organization.admin.applyCommand(buildIssue(1));
    await restartHeadless();
    await runBackgroundTasks();
    await killApp();

    tapNotification(REJECTION_TITLE);
    launchApp();

    await findButton('Change and resend');
    expect(notifications.showCount).toBe(1);
  });

  test('of a receipt opens it in the running app', async () => {
    const { createReadReceipt } = await host.importSource('test/support/receipts.ts');
    await createReadReceipt(organization, { lines: [{ description: 'WAX RING', qty: 1, unit_cost: 4 }] });
    await signIn(organization.technician);
    await waitUntil(() => expect(notifications.scheduled.size).toBe(1));
    showScheduledNotifications();

    tapNotification('A receipt will soon cost points');

    await findText(/WAX RING/i);
  });

  test('is withdrawn when the app starts without a session', async () => {
    await issueOffline();
    await killApp();
    keychain.delete('session');

    launchApp();

    await waitUntil(() => expect(notifications.scheduled.size + backgroundTasks.size).toBe(0));
  });
});
