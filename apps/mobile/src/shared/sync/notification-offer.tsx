import type { ReactNode } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { useObservable } from '@/data/hooks/use-observable';
import type { NotificationScheduler } from '@/data/notifications/notification-scheduler';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

function OfferNotice({ notifications }: { notifications: NotificationScheduler }): ReactNode {
  if (!useObservable(notifications.isOfferDue)) return null;
  return (
    <Notice
      tone="accent"
      title="Get reminders on this phone?"
      message="Only for unsent work, rejected changes, and receipts about to cost points."
    >
      <Row>
        <Button
          fill
          label="Not now"
          variant="secondary"
          shape="compact"
          onPress={() => void notifications.answerOffer(false)}
        />
        <Button
          fill
          label="Turn on"
          variant="secondary"
          shape="compact"
          onPress={() => void notifications.answerOffer(true)}
        />
      </Row>
    </Notice>
  );
}

/** Asks for notifications once, when there is first something to notify of. */
export function NotificationOffer(): ReactNode {
  const { notifications } = useClient();
  return notifications && <OfferNotice notifications={notifications} />;
}
