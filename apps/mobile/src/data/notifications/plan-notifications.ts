import { formatCount } from '@fti/domain/primitives/text';
import {
  addDuration,
  formatDateTime,
  getEarlierTimestamp,
  getLaterTimestamp,
  type Timestamp,
} from '@fti/domain/primitives/time';
import { describeReceipt } from '@fti/domain/receipts/receipt';
import { getReminderTime, isOverdue } from '@fti/domain/receipts/reminder';
import type { Receipt } from '@fti/domain/rows/receipts';
import { getReceiptDeadline } from '@fti/domain/score/window';
import type { StoredPhoto } from '../photos/photo-store';
import type { NotificationContent } from '../platform';
import type { RejectedChange } from '../queries/rejections';

export const UNSENT_WORK_ID = 'unsent-work';
const UNSENT_WORK_DELAY = { hours: 3 };
/** Work that is already overdue when it is first seen, as after a sign-in, gets this long to be sent. */
const SENDING_GRACE = { minutes: 5 };
const HISTORY_RETENTION_DAYS = 30;

export interface NotificationCauses {
  /** When each command that the server has not received was entered. */
  unsentCommandTimes: Timestamp[];
  photos: StoredPhoto[];
  /** The member's own open rejections. */
  rejections: RejectedChange[];
  /** The member's own receipts. */
  receipts: Receipt[];
}

/** The time for which each notification was last scheduled, by id. Once that has passed, it counts as shown. */
export type NotificationHistory = Record<string, Timestamp>;

export interface PlannedNotification extends NotificationContent {
  showAt: Timestamp;
  /** It may stay on display, but must not be shown again. */
  wasShown: boolean;
}

interface Candidate extends NotificationContent {
  /** A notification with this id that was shown at or after `causeTime` already covered the cause. */
  causeTime: Timestamp;
  dueAt: Timestamp;
}

function listUnsentWork(
  { unsentCommandTimes, photos }: NotificationCauses,
  history: NotificationHistory,
  now: Timestamp,
): Candidate[] {
  const waitingPhotos = photos.filter(({ status }) => status.state === 'waiting');
  const times = [...unsentCommandTimes, ...waitingPhotos.map(({ takenAt }) => takenAt)];
  if (times.length === 0) return [];
  const causeTime = times.reduce(getEarlierTimestamp);
  const overdueAt = addDuration(causeTime, UNSENT_WORK_DELAY);
  const scheduledAt = history[UNSENT_WORK_ID];
  const graceEnd = scheduledAt && scheduledAt > now ? scheduledAt : addDuration(now, SENDING_GRACE);
  return [
    {
      id: UNSENT_WORK_ID,
      title: 'Your work has not been sent',
      body: `It has waited on this phone since ${formatDateTime(causeTime)}. Open the app where you have signal.`,
      href: '/settings',
      causeTime,
      dueAt: overdueAt > now ? overdueAt : graceEnd,
    },
  ];
}

/** One notification stands for all of them, because a reassignment can reject a whole day's work. */
function listRejections({ rejections }: NotificationCauses): Candidate[] {
  const [rejection] = rejections;
  if (!rejection) return [];
  const causeTime = rejections.map(({ result }) => result.received_at).reduce(getLaterTimestamp);
  return [
    {
      id: 'rejections',
      title: `${formatCount(rejections.length, 'change needs', 'changes need')} your attention`,
      body: `Not recorded: ${rejection.description}${rejections.length > 1 ? ', and more' : ''}`,
      href: '/settings',
      causeTime,
      dueAt: causeTime,
    },
  ];
}

function listRefusedPhotos({ photos }: NotificationCauses): Candidate[] {
  return photos.flatMap(({ upload, takenAt, status }) =>
    status.state === 'refused'
      ? {
          id: `photo-${upload.photo_id}`,
          title: 'A receipt photo was not uploaded',
          body: status.reason,
          href: `/receipts/${upload.receipt_id}`,
          causeTime: takenAt,
          dueAt: takenAt,
        }
      : [],
  );
}

function listWaitingReceipts({ receipts }: NotificationCauses, now: Timestamp): Candidate[] {
  return receipts
    .filter((receipt) => receipt.accepted_at === null && !isOverdue(receipt, now))
    .map((receipt) => ({
      id: `receipt-${receipt.id}`,
      title: 'A receipt will soon cost points',
      body: `Accept ${describeReceipt(receipt)} by ${formatDateTime(getReceiptDeadline(receipt.uploaded_at))} to keep your score.`,
      href: `/receipts/${receipt.id}`,
      causeTime: receipt.uploaded_at,
      dueAt: getReminderTime(receipt.uploaded_at),
    }));
}

/** Returns every notification that has a cause at `now`. Any other must be withdrawn. */
export function planNotifications(
  causes: NotificationCauses,
  history: NotificationHistory,
  now: Timestamp,
): PlannedNotification[] {
  return [
    ...listUnsentWork(causes, history, now),
    ...listRejections(causes),
    ...listRefusedPhotos(causes),
    ...listWaitingReceipts(causes, now),
  ].map(({ causeTime, dueAt, ...content }) => {
    const scheduledAt = history[content.id];
    const wasShown = scheduledAt !== undefined && causeTime <= scheduledAt && scheduledAt <= now;
    return { ...content, wasShown, showAt: wasShown ? scheduledAt : getLaterTimestamp(dueAt, now) };
  });
}

/**
 * Returns the history once `plan` is carried out. A shown notification is remembered for a while after its cause
 * goes, because a sign-out only hides the cause.
 */
export function advanceHistory(
  history: NotificationHistory,
  plan: PlannedNotification[],
  now: Timestamp,
): NotificationHistory {
  const expiryTime = addDuration(now, { days: -HISTORY_RETENTION_DAYS });
  return Object.fromEntries([
    ...Object.entries(history).filter(([, scheduledAt]) => expiryTime < scheduledAt && scheduledAt <= now),
    ...plan.map(({ id, showAt }) => [id, showAt] as const),
  ]);
}
