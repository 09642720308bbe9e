import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { LIMITS } from '@fti/domain/primitives/limits';
import { trimToNull } from '@fti/domain/primitives/text';
import type { RowReader } from '@fti/domain/rows/row-store';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

const MAX_SUGGESTIONS = 6;

interface VendorProps {
  vendorText: string | null;
  onChange: (vendorText: string | null) => void;
}

/** Returns the names on accepted receipts, most frequent first. */
function listRecentVendors(rows: RowReader): string[] {
  const names = rows
    .findRows('receipts', { status: 'accepted' })
    .flatMap((receipt) => receipt.vendor_text ?? []);
  return groupByKey(names, (name) => name.toLowerCase())
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_SUGGESTIONS)
    .map(([name]) => name);
}

function VendorSheet({ vendorText, onChange, onClose }: VendorProps & { onClose: () => void }): ReactNode {
  const options = listRecentVendors(useSnapshot())
    .filter((name) => name !== vendorText)
    .map((name) => ({ value: name, label: name }));
  const [text, setText] = useState(vendorText ?? '');

  function saveName(): void {
    onChange(trimToNull(text));
    onClose();
  }

  return (
    <Sheet title="Store" onClose={onClose} footer={<Button label="Save name" onPress={saveName} />}>
      <TextField
        label="Store name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        maxLength={LIMITS.nameLength}
      />
      {options.length > 0 && (
        <Choice label="Recent stores" layout="wrap" options={options} value={text} onChange={setText} />
      )}
    </Sheet>
  );
}

export function VendorButton(props: VendorProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <IconButton label="Edit store name" icon={Pencil} variant="plain" onPress={() => setIsEditing(true)} />
      {isEditing && <VendorSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
