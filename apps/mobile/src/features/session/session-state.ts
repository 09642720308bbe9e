import { setDisplayTimeZone } from '@fti/domain/primitives/time';
import type { DeactivatedResponse } from '@fti/domain/wire/members';
import type { CodeKind } from '@fti/domain/wire/session';
import { atom } from 'jotai';
import { isDeactivation } from '@/data/api/http';
import {
  loadSession,
  requestPasswordReset,
  sendPendingRevocation,
  signIn,
  signInWithCode,
  type Session,
} from '@/data/api/session';
import { openClient, type Client, type SessionEndReason } from '@/data/client';
import { clientAtom } from '@/data/hooks/use-client';
import { countPromptAtom } from '@/data/hooks/use-submit-command';
import { buildStoreName, readUnsentCount, retryPendingErasures } from '@/data/member-store';
import { setBackgroundTaskEnabled } from '@/device/background-task';
import { acquireInstanceLock } from '@/device/instance-lock';
import { devicePlatform } from '@/device/platform';
import { loadServerAddress, saveServerAddress } from '@/device/server-address';
import { loadThemePreference } from '@/device/theme-preference';
import { themePreferenceAtom } from '@/ui/theme';
import { toastAtom } from '@/ui/toast';

type StartupStatus = 'starting' | 'ready' | 'open_elsewhere' | 'storage_unavailable';

export const startupStatusAtom = atom<StartupStatus>('starting');
export const serverAddressAtom = atom('');

/** Why nobody is signed in, and how many of the last member's changes are still on the device. */
export const sessionEndAtom = atom<{ reason: SessionEndReason; unsentCount: number } | undefined>(undefined);

/** Call before a screen subscribes to the snapshot, so that the zone is set before its first render. */
function followOrganizationTimeZone({ replica: { snapshot } }: Client): void {
  const applyTimeZone = (): void =>
    setDisplayTimeZone(snapshot.getValue().listRows('organizations')[0]?.time_zone);
  applyTimeZone();
  snapshot.subscribe(applyTimeZone);
}

const openSessionAtom = atom(null, async (_get, set, session: Session) => {
  try {
    const client = await openClient(devicePlatform, session, (reason, unsentCount) => {
      set(sessionEndAtom, { reason, unsentCount });
      set(toastAtom, undefined);
      set(countPromptAtom, undefined);
      set(clientAtom, undefined);
      setBackgroundTaskEnabled(false).catch(console.error);
    });
    followOrganizationTimeZone(client);
    set(clientAtom, client);
    setBackgroundTaskEnabled(true).catch(console.error);
  } catch (error) {
    console.error(error);
    set(startupStatusAtom, 'storage_unavailable');
  }
});

/** A session that expired, or whose sign-out was interrupted, leaves its task and notifications behind. */
async function stopBackgroundWork(): Promise<void> {
  const { notifier } = devicePlatform;
  for (const id of (await notifier?.listIds()) ?? []) await notifier?.withdrawNotification(id);
  await setBackgroundTaskEnabled(false);
}

const runStartupAtom = atom(null, async (get, set, { takesOver }: { takesOver: boolean }) => {
  async function releaseStore(): Promise<void> {
    const client = get(clientAtom);
    set(startupStatusAtom, 'open_elsewhere');
    set(clientAtom, undefined);
    await client?.close();
  }

  // The root layout mounts again after an error. This instance still holds the lock then.
  if (get(startupStatusAtom) === 'ready') return;
  try {
    set(startupStatusAtom, 'starting');
    set(themePreferenceAtom, await loadThemePreference());
    set(serverAddressAtom, await loadServerAddress());
    if (!(await acquireInstanceLock({ takesOver, onRelease: releaseStore }))) {
      set(startupStatusAtom, 'open_elsewhere');
      return;
    }
    const session = await loadSession(devicePlatform);
    if (session) {
      await set(openSessionAtom, session);
    } else {
      await retryPendingErasures(devicePlatform);
      void sendPendingRevocation(devicePlatform);
      await stopBackgroundWork().catch(console.error);
    }
    if (get(startupStatusAtom) === 'starting') set(startupStatusAtom, 'ready');
  } catch (error) {
    console.error(error);
    set(startupStatusAtom, 'storage_unavailable');
  }
});

const runningStartupAtom = atom<Promise<void> | undefined>(undefined);

/**
 * Takes the instance lock and reopens the stored session. It needs no network. The screens and the background task
 * may call it at the same time, and then share one start.
 */
export const startAppAtom = atom(null, (get, set, options: { takesOver: boolean }) => {
  const startup =
    get(runningStartupAtom) ?? set(runStartupAtom, options).finally(() => set(runningStartupAtom, undefined));
  set(runningStartupAtom, startup);
  return startup;
});

/** Remembers the typed address, and returns it as a URL. */
const saveServerAddressAtom = atom(null, async (_get, set, serverAddress: string) => {
  const serverUrl = await saveServerAddress(serverAddress);
  set(serverAddressAtom, serverUrl);
  return serverUrl;
});

export interface AccountValues {
  serverAddress: string;
  email: string;
}
type SignInValues = AccountValues & { password: string };

export const signInAtom = atom(null, async (_get, set, { serverAddress, ...credentials }: SignInValues) => {
  const serverUrl = await set(saveServerAddressAtom, serverAddress);
  try {
    await set(openSessionAtom, await signIn(devicePlatform, serverUrl, credentials));
  } catch (error) {
    if (!isDeactivation(error)) throw error;
    let unsentCount = 0;
    for (const memberId of (error.body as DeactivatedResponse).member_ids) {
      unsentCount += await readUnsentCount(devicePlatform, buildStoreName(serverUrl, memberId));
    }
    set(sessionEndAtom, { reason: 'deactivated', unsentCount });
  }
});

export const signInWithCodeAtom = atom(
  null,
  async (
    _get,
    set,
    codeKind: CodeKind,
    { serverAddress, ...credentials }: SignInValues & { code: string },
  ) => {
    const serverUrl = await set(saveServerAddressAtom, serverAddress);
    await set(openSessionAtom, await signInWithCode(devicePlatform, serverUrl, codeKind, credentials));
  },
);

export const requestPasswordResetAtom = atom(
  null,
  async (_get, set, { serverAddress, email }: AccountValues) =>
    requestPasswordReset(devicePlatform, await set(saveServerAddressAtom, serverAddress), email),
);
