import { LIMITS } from '@fti/domain/primitives/limits';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate, formatDateTime } from '@fti/domain/primitives/time';
import {
  API_KEYS_PATH,
  type ApiKey,
  type ApiKeyList,
  type CreatedApiKey,
} from '@fti/domain/wire/integrations';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { getMemberName } from '@/data/queries/members';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { ConfirmSheet, Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { SecretText } from './secret-text';
import { usePostChange } from './use-post-change';

function NewKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const postChange = usePostChange(API_KEYS_PATH);
  const [name, setName] = useState('');
  const [key, setKey] = useState<string>();
  const create = useAction(async () => setKey((await postChange<CreatedApiKey>('', { name })).key));
  if (key) {
    return (
      <Sheet title={`Key for ${name}`} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <Notice
          tone="warning"
          title="Copy it now"
          message="It is not shown again. If you lose it, revoke it and make another."
        />
        <SecretText secret={key} copyLabel="Copy key" />
      </Sheet>
    );
  }
  const footer = <Button label="Create key" isBusy={create.isRunning} onPress={create.run} />;
  return (
    <Sheet title="New key" onClose={onClose} footer={footer}>
      <TextField
        label="Name"
        hint="What will use it, such as Zapier"
        value={name}
        onChangeText={setName}
        maxLength={LIMITS.nameLength}
        error={create.error}
      />
    </Sheet>
  );
}

function RevokeSheet({ apiKey, onClose }: { apiKey: ApiKey; onClose: () => void }): ReactNode {
  const postChange = usePostChange(API_KEYS_PATH);
  const revoke = useAction(() => postChange(`/${apiKey.id}/revoke`).then(onClose));
  const creatorName = getMemberName(useSnapshot(), apiKey.created_by);
  return (
    <ConfirmSheet
      isDestructive
      title={`Revoke ${apiKey.name}?`}
      message={`${creatorName} created it on ${formatDate(apiKey.created_at)}. Whatever uses it stops working at once.`}
      confirmLabel="Revoke key"
      isBusy={revoke.isRunning}
      error={revoke.error}
      onConfirm={revoke.run}
      onClose={onClose}
    />
  );
}

export function KeysSection(): ReactNode {
  const { data, error, refetch } = useServerQuery<ApiKeyList>(API_KEYS_PATH);
  const [isCreating, setIsCreating] = useState(false);
  const [revokedKey, setRevokedKey] = useState<ApiKey>();
  return (
    <Section title="API keys">
      <Text variant="detail" color="muted">
        A key lets another program send jobs, read their parts and download reports, and nothing else.
      </Text>
      {!data && <QueryState subject="the keys" error={error} onRetry={refetch} />}
      {data && data.keys.length > 0 && (
        <RowGroup>
          {data.keys.map((apiKey) => (
            <ListRow
              key={apiKey.id}
              icon={KeyRound}
              title={apiKey.name}
              subtitle={joinDetails(
                `Ends in ${apiKey.key_suffix}`,
                apiKey.last_used_at ? `Last used ${formatDateTime(apiKey.last_used_at)}` : 'Never used',
              )}
              actionIcon={Trash2}
              onPress={() => setRevokedKey(apiKey)}
            />
          ))}
        </RowGroup>
      )}
      {data && <Button label="New key" icon={Plus} variant="secondary" onPress={() => setIsCreating(true)} />}
      {isCreating && <NewKeySheet onClose={() => setIsCreating(false)} />}
      {revokedKey && <RevokeSheet apiKey={revokedKey} onClose={() => setRevokedKey(undefined)} />}
    </Section>
  );
}
