import type { Notifier } from '@/data/platform';

/** A browser cannot schedule a notification for a time when the page is closed. Home shows the same causes. */
export const notifier: Notifier | undefined = undefined;

export function useNotificationTaps(_onTap: (href: string) => void): void {}
