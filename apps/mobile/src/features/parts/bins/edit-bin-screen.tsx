import { normalizeShelfCode } from '@fti/domain/codes/shelf-code';
import { hasBinHistory } from '@fti/domain/commands/bins/set-bins';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import type { Bin } from '@fti/domain/rows/stock';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getBinView, type BinView } from '@/data/queries/bins';
import { pickChangedFields } from '@/shared/changed-fields';
import { OnlineCommandButton } from '@/shared/online-command';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BinFields, parseLevels, validateBinTexts, type BinTexts } from './bin-fields';

function buildCommands(bin: Bin, texts: BinTexts): CommandInput[] {
  const { id: bin_id, location_id, product_id, code, min_level, max_level } = bin;
  const levelChanges = pickChangedFields({ min_level, max_level }, parseLevels(texts));
  const opening_qty = parseOptionalDecimal(texts.openingStock);
  const commands: CommandInput[] = [];
  if (Object.keys(levelChanges).length > 0)
    commands.push({ kind: 'set_bin_levels', lines: [{ bin_id, ...levelChanges }] });
  if (opening_qty)
    commands.push({ kind: 'set_bins', location_id, lines: [{ product_id, code, opening_qty }] });
  if (normalizeShelfCode(texts.code) !== code) commands.push({ kind: 'move_bin', bin_id, code: texts.code });
  return commands;
}

function EditBinForm({ view: { bin, product, location } }: { view: BinView }): ReactNode {
  const submitCommand = useSubmitCommand();
  const [texts, setTexts] = useState<BinTexts>({
    code: bin.code,
    minimum: String(bin.min_level),
    maximum: String(bin.max_level ?? ''),
    openingStock: '',
  });
  const save = useAction(async () => {
    await submitCommand(buildCommands(bin, texts));
    navigateBack();
  });
  const shelfCode = normalizeShelfCode(texts.code);
  const saveLabel = shelfCode === bin.code ? 'Save bin' : `Save and move to ${shelfCode}`;
  return (
    <Screen
      title="Edit bin"
      subtitle={location.name}
      footer={<Button label={saveLabel} blockedReason={validateBinTexts(texts)} onPress={save.run} />}
    >
      <Text variant="heading">{product.name}</Text>
      <ErrorNotice message={save.error} />
      <BinFields
        texts={texts}
        shelfHint="Changing it moves the stock and the levels to that shelf"
        asksOpeningStock={!hasBinHistory(bin)}
        onChange={(name, text) => setTexts({ ...texts, [name]: text })}
      />
      <OnlineCommandButton
        command={{ kind: 'archive_bin', bin_id: bin.id, archived: !bin.archived }}
        icon={Archive}
        label={bin.archived ? 'Restore bin' : 'Archive bin'}
        message={
          bin.archived
            ? 'It is counted and restocked again.'
            : 'It is no longer counted or restocked, and leaves any order that has not been sent. It comes back if stock arrives for it.'
        }
        successMessage={`${bin.archived ? 'Restored' : 'Archived'} the bin of ${product.name}`}
        blockedReason={bin.quantity > 0 ? 'A bin with stock cannot be archived' : undefined}
        onSuccess={navigateBack}
      />
    </Screen>
  );
}

export function EditBinScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Changes are measured against the bin as it was when the form opened.
  const [view] = useState(() => getBinView(snapshot, id));
  return view?.bin.replaced_by === null ? <EditBinForm view={view} /> : <MissingScreen subject="bin" />;
}
