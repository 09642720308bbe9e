import { extractItemCode } from '@fti/domain/codes/barcode';
import { listBarcodes } from '@fti/domain/codes/barcode-lookup';
import { canUnlinkBarcode } from '@fti/domain/commands/barcodes/unlink-barcode';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { LinkBarcodeButton } from '@/shared/pickers/link-barcode-button';
import { PackQuantityRow } from '@/shared/pickers/pack-quantity-row';
import { BarcodeField } from '@/shared/scanner/barcode-field';
import { IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { ConfirmSheet, Sheet } from '@/ui/sheet';

interface BarcodeSheetProps {
  product: Product;
  onClose: () => void;
}

function AddBarcodeSheet({ product, onClose }: BarcodeSheetProps): ReactNode {
  const [barcode, setBarcode] = useState('');
  const [quantity, setQuantity] = useState(1);
  const link = { product_id: product.id, barcode, pack_quantity: quantity };

  function openProduct(productId: string): void {
    onClose();
    router.push(`/products/${productId}`);
  }

  return (
    <Sheet
      title="Add a barcode"
      onClose={onClose}
      footer={<LinkBarcodeButton link={link} onLink={onClose} onOpenOwner={openProduct} />}
    >
      <KeyboardScanner onCode={(code) => setBarcode(extractItemCode(code))} />
      <BarcodeField value={barcode} onChangeText={setBarcode} autoFocus />
      <PackQuantityRow unit={product.unit} value={quantity} onChange={setQuantity} />
    </Sheet>
  );
}

function UnlinkBarcodeSheet({
  product,
  barcode,
  onClose,
}: BarcodeSheetProps & { barcode: string }): ReactNode {
  const submitCommand = useSubmitCommand();
  const unlinkBarcode = useAction(async () => {
    await submitCommand({ kind: 'unlink_barcode', product_id: product.id, barcode });
    onClose();
  });
  return (
    <ConfirmSheet
      isDestructive
      title="Unlink this barcode?"
      message={`Scanning ${barcode} will no longer find ${product.name}.`}
      confirmLabel="Unlink barcode"
      error={unlinkBarcode.error}
      onConfirm={unlinkBarcode.run}
      onClose={onClose}
    />
  );
}

/** Every barcode of a product, with its pack quantity. Anyone can add one. */
export function ProductBarcodes({ product }: { product: Product }): ReactNode {
  const { actor } = useSnapshot();
  const [isAdding, setIsAdding] = useState(false);
  const [barcodeToUnlink, setBarcodeToUnlink] = useState<string>();
  return (
    <Section title="Barcodes">
      <RowGroup>
        {listBarcodes(product).map(({ barcode, pack_quantity }) => (
          <ListRow
            key={`${barcode} ${pack_quantity}`}
            title={barcode}
            subtitle={
              pack_quantity === 1
                ? undefined
                : `One scan counts as ${formatQuantity(pack_quantity)} ${product.unit}`
            }
            trailing={
              canUnlinkBarcode(actor, product, barcode) && (
                <IconButton
                  label={`Unlink ${barcode}`}
                  icon={Unlink}
                  variant="plain"
                  onPress={() => setBarcodeToUnlink(barcode)}
                />
              )
            }
          />
        ))}
        <ListRow title="Add a barcode" icon={Plus} onPress={() => setIsAdding(true)} />
      </RowGroup>
      {isAdding && <AddBarcodeSheet product={product} onClose={() => setIsAdding(false)} />}
      {barcodeToUnlink !== undefined && (
        <UnlinkBarcodeSheet
          product={product}
          barcode={barcodeToUnlink}
          onClose={() => setBarcodeToUnlink(undefined)}
        />
      )}
    </Section>
  );
}
