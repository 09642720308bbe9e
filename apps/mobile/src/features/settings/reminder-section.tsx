import type { ReminderPreference } from '@fti/domain/receipts/reminder';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useObservable } from '@/data/hooks/use-observable';
import { useServerQuery } from '@/data/hooks/use-server-query';
import type { NotificationScheduler } from '@/data/notifications/notification-scheduler';
import { openSystemSettings } from '@/device/system-settings';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';

const PREFERENCE_PATH = '/api/reminder-preference';
const ROW_TITLE = 'Email me before a receipt costs points';

function NotificationsRow({ notifications }: { notifications: NotificationScheduler }): ReactNode {
  const permission = useObservable(notifications.permission);
  return (
    <ListRow
      title={`Notifications are ${permission === 'granted' ? 'on' : 'off'}`}
      subtitle="For unsent work, rejected changes and receipts"
      onPress={permission === 'askable' ? () => void notifications.answerOffer(true) : openSystemSettings}
    />
  );
}

export function ReminderSection(): ReactNode {
  const { api, notifications } = useClient();
  const { data: preference, error, refetch } = useServerQuery<ReminderPreference>(PREFERENCE_PATH);
  const save = useAction((is_mail_enabled: boolean) =>
    api.request(PREFERENCE_PATH, { json: { is_mail_enabled } }).then(refetch),
  );
  return (
    <Section title="Reminders">
      <RowGroup>
        {notifications && <NotificationsRow notifications={notifications} />}
        {preference ? (
          <CheckboxRow title={ROW_TITLE} isChecked={preference.is_mail_enabled} onChange={save.run} />
        ) : (
          <ListRow title={ROW_TITLE} subtitle={error ?? 'Loading'} />
        )}
      </RowGroup>
      <ErrorNotice message={save.error} />
    </Section>
  );
}
