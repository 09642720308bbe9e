import { INTEGRATION_LIMITS, WEBHOOK_PATH, type Webhook } from '@fti/domain/wire/integrations';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { Button } from '@/ui/button';
import { Section } from '@/ui/panel';
import { ConfirmSheet, Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { SecretText } from './secret-text';
import { usePostChange } from './use-post-change';

export function WebhookSheet({
  webhook,
  onClose,
}: {
  webhook: Webhook | null;
  onClose: () => void;
}): ReactNode {
  const postChange = usePostChange(WEBHOOK_PATH);
  const [url, setUrl] = useState(webhook?.url ?? '');
  const [isRemoving, setIsRemoving] = useState(false);
  const save = useAction(() => postChange('', { url }).then(onClose));
  const remove = useAction(() => postChange('/remove').then(onClose));
  if (isRemoving) {
    return (
      <ConfirmSheet
        isDestructive
        title="Remove the webhook?"
        message="Its signing secret, its log and whatever is not yet delivered go with it."
        confirmLabel="Remove webhook"
        isBusy={remove.isRunning}
        error={remove.error}
        onConfirm={remove.run}
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  const footer = <Button label="Save address" isBusy={save.isRunning} onPress={save.run} />;
  return (
    <Sheet title="Webhook" onClose={onClose} footer={footer}>
      <TextField
        label="Address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={url}
        onChangeText={setUrl}
        maxLength={INTEGRATION_LIMITS.urlLength}
        error={save.error}
      />
      {webhook && (
        <>
          <Section title="Signing secret">
            <SecretText secret={webhook.secret} copyLabel="Copy secret" />
          </Section>
          <Button label="Remove" variant="danger" onPress={() => setIsRemoving(true)} />
        </>
      )}
    </Sheet>
  );
}
