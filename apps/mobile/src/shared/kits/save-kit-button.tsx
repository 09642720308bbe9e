import { validateKit } from '@fti/domain/commands/kits/edit-kit';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { KitLine } from '@fti/domain/rows/kits';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { toCurrentKitLines, validateKitName } from '@/data/queries/kits';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { EntryList } from '../stock/entry-list';

function SaveKitSheet({ lines, onClose }: { lines: KitLine[]; onClose: () => void }): ReactNode {
  const { platform } = useClient();
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const [kitId] = useState(() => platform.generateId());
  const [name, setName] = useState('');
  const saveKit = useAction(async () => {
    await submitCommand({ kind: 'create_kit', client_id: kitId, kit_id: kitId, name, lines });
    onClose();
    showToast({ message: `Saved the kit ${name.trim()}` });
  });
  const footer = (
    <Button
      label="Save kit"
      blockedReason={validateKit({ name, lines }) ?? validateKitName(snapshot, kitId, name)}
      onPress={saveKit.run}
    />
  );
  return (
    <Sheet title="Save as a kit" footer={footer} onClose={onClose}>
      <TextField
        label="Name"
        placeholder="For example, Water heater install"
        autoFocus
        value={name}
        onChangeText={setName}
      />
      <Text variant="detail" color="muted">
        Every member can then add these parts to an issue at once.
      </Text>
      <EntryList
        entries={lines.map(
          ({ product_id, qty }) => `${formatQuantity(qty)} × ${describeProduct(snapshot, product_id)}`,
        )}
      />
      <ErrorNotice message={saveKit.error} />
    </Sheet>
  );
}

/** Saves the parts of an issue as a new kit. */
export function SaveKitButton({ quantities }: { quantities: KitLine[] }): ReactNode {
  const snapshot = useSnapshot();
  const [isSaving, setIsSaving] = useState(false);
  return (
    <>
      <Button label="Save as a kit" icon={Layers} variant="plain" onPress={() => setIsSaving(true)} />
      {isSaving && (
        <SaveKitSheet lines={toCurrentKitLines(snapshot, quantities)} onClose={() => setIsSaving(false)} />
      )}
    </>
  );
}
