import {
  validateMarkup,
  type SetBillingSettingsPayload,
} from '@fti/domain/commands/billing/set-billing-settings';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import { getDayStart, isLocalDate, toLocalDate } from '@fti/domain/reports/period';
import type { BillingSettings } from '@fti/domain/rows/billing';
import { useForm } from '@tanstack/react-form';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useOrganization } from '@/data/hooks/use-client';
import type { ServerQuery } from '@/data/hooks/use-server-query';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { DateField } from '@/device/date-field';
import { pickChangedFields } from '@/shared/changed-fields';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { FormTextField } from '@/ui/form';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const TITLE = 'Markup and reminder';

function parseMarkup(text: string): number {
  return parseOptionalDecimal(text.replace('%', '')) ?? 0;
}

function StartDateField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  return (
    <Column gap="sm">
      <DateField label="First day to bill (optional)" value={value} onChange={onChange} />
      <Text variant="detail" color="muted">
        Parts recorded before this day count as billed. Set it when you start to use this list.
      </Text>
      {value !== '' && (
        <Button label="Clear the day" variant="plain" shape="compact" onPress={() => onChange('')} />
      )}
    </Column>
  );
}

function MarkupForm({ settings, onClose }: { settings: BillingSettings; onClose: () => void }): ReactNode {
  const submitCommand = useSubmitCommand();
  const isOffline = useIsOffline();
  const { time_zone } = useOrganization();
  const [initialSettings] = useState(settings);
  const { markup_percent, starts_at, has_reminder } = initialSettings;
  const form = useForm({
    defaultValues: {
      markup: markup_percent === 0 ? '' : String(markup_percent),
      startDate: starts_at === null ? '' : toLocalDate(DateTime.fromISO(starts_at, { zone: time_zone })),
      has_reminder,
    },
    async onSubmit({ value }) {
      const changes = pickChangedFields<SetBillingSettingsPayload>(initialSettings, {
        markup_percent: parseMarkup(value.markup),
        starts_at: isLocalDate(value.startDate) ? getDayStart(value.startDate, time_zone) : null,
        has_reminder: value.has_reminder,
      });
      await submitCommand({ kind: 'set_billing_settings', ...changes });
      onClose();
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button
        label="Save"
        isBusy={submit.isRunning}
        blockedReason={isOffline ? 'Needs a connection' : undefined}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Sheet title={TITLE} footer={footer} onClose={onClose}>
      <form.Field name="markup" validators={{ onChange: ({ value }) => validateMarkup(parseMarkup(value)) }}>
        {(field) => (
          <FormTextField
            field={field}
            label="Default markup (%)"
            hint="Added to the cost of a part with no sell price. What is billed keeps its price."
            inputMode="decimal"
          />
        )}
      </form.Field>
      <form.Field name="startDate">
        {(field) => <StartDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="has_reminder">
        {(field) => (
          <RowGroup>
            <CheckboxRow
              title="Remind managers"
              subtitle="Home lists the jobs that stay unbilled for a week"
              isChecked={field.state.value}
              onChange={field.handleChange}
            />
          </RowGroup>
        )}
      </form.Field>
    </Sheet>
  );
}

export function MarkupSheet({
  query,
  onClose,
}: {
  query: ServerQuery<BillingSettings>;
  onClose: () => void;
}): ReactNode {
  if (query.data) return <MarkupForm settings={query.data} onClose={onClose} />;
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <QueryState subject="the markup" error={query.error} onRetry={query.refetch} />
    </Sheet>
  );
}
