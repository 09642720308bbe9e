import { REMINDER_PREFERENCE_PATH, type ReminderPreference } from '@fti/domain/receipts/reminder';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useObservable } from '@/data/hooks/use-observable';
import { useServerQuery } from '@/data/hooks/use-server-query';
import type { NotificationScheduler } from '@/data/notifications/notification-scheduler';
import { openSystemSettings } from '@/device/system-settings';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';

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
  const { actor } = useSnapshot();
  const { data: preference, error, refetch } = useServerQuery<ReminderPreference>(REMINDER_PREFERENCE_PATH);
  const save = useAction((change: Partial<ReminderPreference>) =>
    api.request(REMINDER_PREFERENCE_PATH, { json: change }).then(refetch),
  );
  return (
    <Section title="Reminders">
      <RowGroup>
        {notifications && <NotificationsRow notifications={notifications} />}
        {preference ? (
          <CheckboxRow
            title={ROW_TITLE}
            isChecked={preference.is_mail_enabled}
            onChange={(is_mail_enabled) => save.run({ is_mail_enabled })}
          />
        ) : (
          <ListRow title={ROW_TITLE} subtitle={error ?? 'Loading'} />
        )}
        {actor.role === 'manager' && preference?.is_morning_mail_enabled !== undefined && (
          <CheckboxRow
            title="Email me each morning what needs attention"
            isChecked={preference.is_morning_mail_enabled}
            onChange={(is_morning_mail_enabled) => save.run({ is_morning_mail_enabled })}
          />
        )}
      </RowGroup>
      <ErrorNotice message={save.error} />
    </Section>
  );
}
