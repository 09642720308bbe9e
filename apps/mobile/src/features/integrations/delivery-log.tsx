import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import type { WebhookDelivery } from '@fti/domain/wire/integrations';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Text } from '@/ui/text';

function getStatusBadge({ is_delivered, outcome, next_attempt_at }: WebhookDelivery): BadgeProps {
  if (is_delivered) return { label: 'Delivered', tone: 'success' };
  if (outcome === null) return { label: 'Sending', tone: 'accent' };
  return next_attempt_at ? { label: 'Retrying', tone: 'warning' } : { label: 'Failed', tone: 'danger' };
}

function describeDelivery({ created_at, outcome, attempt_count, next_attempt_at }: WebhookDelivery): string {
  return joinDetails(
    formatDateTime(created_at),
    outcome,
    attempt_count > 1 && formatCount(attempt_count, 'try', 'tries'),
    outcome && next_attempt_at && `Next try ${formatDateTime(next_attempt_at)}`,
  );
}

export function DeliveryLog({ deliveries }: { deliveries: WebhookDelivery[] }): ReactNode {
  return (
    <Section title="Latest deliveries">
      {deliveries.length === 0 ? (
        <Text color="muted">None yet. Send a test, or issue a part to a job.</Text>
      ) : (
        <RowGroup>
          {deliveries.map((delivery) => (
            <ListRow
              key={delivery.id}
              title={delivery.job_number === null ? 'Test' : `Job ${delivery.job_number}`}
              subtitle={describeDelivery(delivery)}
              trailing={<Badge {...getStatusBadge(delivery)} />}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
