import { createLookup } from '@fti/domain/primitives/lookup';
import { WEBHOOK_PATH, type Webhook, type WebhookState } from '@fti/domain/wire/integrations';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import WebhookGlyph from 'lucide-react-native/icons/webhook';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { Text } from '@/ui/text';
import { DeliveryLog } from './delivery-log';
import { usePostChange } from './use-post-change';
import { WebhookSheet } from './webhook-sheet';

/** A delivery changes no synced row. */
const LOG_POLL_INTERVAL_MS = 2000;

const describeDisabledReason = createLookup<NonNullable<Webhook['disabled_reason']>, string>(
  { gone: 'The address answered that it is gone.', restored: 'The server was restored from a backup.' },
  '',
);

function WebhookDetails({ webhook, onEdit }: { webhook: Webhook; onEdit: () => void }): ReactNode {
  const postChange = usePostChange(WEBHOOK_PATH);
  const sendTest = useAction(() => postChange('/test'));
  return (
    <>
      <RowGroup>
        <ListRow
          icon={WebhookGlyph}
          title={webhook.url}
          subtitle="Address and signing secret"
          onPress={onEdit}
        />
      </RowGroup>
      <ErrorNotice message={sendTest.error} />
      {webhook.disabled_reason ? (
        <Notice
          tone="danger"
          title="The webhook is off"
          message={`${describeDisabledReason(webhook.disabled_reason)} Check the address and save it to turn it on. Changes made until then are not sent.`}
        />
      ) : (
        <Button
          label="Send a test"
          icon={Send}
          variant="secondary"
          isBusy={sendTest.isRunning}
          onPress={sendTest.run}
        />
      )}
    </>
  );
}

export function WebhookSection(): ReactNode {
  const { data, error, refetch } = useServerQuery<WebhookState>(
    WEBHOOK_PATH,
    {},
    { refetchInterval: LOG_POLL_INTERVAL_MS },
  );
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = (): void => setIsEditing(true);
  return (
    <>
      <Section title="Webhook">
        <Text variant="detail" color="muted">
          Whenever a job's parts change, the job is sent to an address of yours.
        </Text>
        {!data && <QueryState subject="the webhook" error={error} onRetry={refetch} />}
        {data?.webhook && <WebhookDetails webhook={data.webhook} onEdit={openSheet} />}
        {data?.webhook === null && (
          <Button label="Add an address" icon={Plus} variant="secondary" onPress={openSheet} />
        )}
        {data && isEditing && <WebhookSheet webhook={data.webhook} onClose={() => setIsEditing(false)} />}
      </Section>
      {data?.webhook && <DeliveryLog deliveries={data.deliveries} />}
    </>
  );
}
