import { joinDetails } from '@fti/domain/primitives/text';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { getBinSearchFields } from '@/data/queries/search-fields';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { Scanner } from '@/shared/scanner/scanner';
import { Button } from '@/ui/button';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { Row } from '@/ui/layout';
import { useIsDesk } from '@/ui/theme';
import type { CountBin } from './count-bins';
import { EntryField, EntryKeypad, EntryReadout } from './entry-controls';
import { SubmitButton } from './submit-button';
import type { CountEntryState } from './use-count-entry';
import type { CountForm } from './use-count-form';
import { useProductEntry } from './use-product-entry';

function toBinOption({ id, code, product }: CountBin): PickerOption {
  return {
    id,
    title: product.name,
    subtitle: joinDetails(`Shelf ${code}`, product.sku),
    getSearchFields: (snapshot) => getBinSearchFields({ bin: { code }, product }, snapshot),
  };
}

export function EntryFooter({ form, entry }: { form: CountForm; entry: CountEntryState }): ReactNode {
  const isDesk = useIsDesk();
  const { enterProduct, enterShelf, shelfQuestion } = useProductEntry(form, entry);
  const [openSheet, setOpenSheet] = useState<'find' | 'add'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openFindSheet = (): void => setOpenSheet('find');
  const { bins, selectedBin } = entry;
  const keypadBin = isDesk ? undefined : selectedBin;
  return (
    <>
      {isDesk && selectedBin && <EntryField bin={selectedBin} entry={entry} />}
      <Scanner isCompact hidesQuantities onProduct={enterProduct} onShelf={enterShelf}>
        {keypadBin ? (
          <EntryReadout bin={keypadBin} entry={entry} />
        ) : (
          <Row>
            {bins.length > 0 && (
              <Button label="Find bin" icon={Search} variant="secondary" fill onPress={openFindSheet} />
            )}
            <Button
              label="Add part"
              icon={Plus}
              variant="secondary"
              fill
              onPress={() => setOpenSheet('add')}
            />
          </Row>
        )}
      </Scanner>
      {keypadBin ? (
        <HiddenWhileTyping>
          <EntryKeypad entry={entry} onFind={openFindSheet} />
        </HiddenWhileTyping>
      ) : (
        <SubmitButton form={form} binCount={bins.length} />
      )}
      {openSheet === 'find' && (
        <PickerSheet
          title="Find a bin"
          options={bins.map(toBinOption)}
          onSelect={entry.selectBin}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'add' && (
        <ProductPicker
          hidesQuantities
          locationId={undefined}
          onSelect={(product, quantity) => enterProduct(product, quantity === 1 ? undefined : quantity)}
          onClose={closeSheet}
        />
      )}
      {shelfQuestion && (
        <PickerSheet
          title="Which shelf is it on?"
          options={shelfQuestion.bins.map(toBinOption)}
          onSelect={shelfQuestion.answer}
          onClose={shelfQuestion.dismiss}
        />
      )}
    </>
  );
}
