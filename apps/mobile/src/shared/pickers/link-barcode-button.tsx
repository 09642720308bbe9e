import type { LinkBarcodePayload } from '@fti/domain/commands/barcodes/link-barcode';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { ErrorNotice } from '@/ui/notice';
import { SaveButton } from './save-button';

interface LinkBarcodeButtonProps {
  link: LinkBarcodePayload;
  onLink: () => void;
  /** Opens another product that has the barcode. */
  onOpenOwner?: (productId: string) => void;
}

export function LinkBarcodeButton({ link, onLink, onOpenOwner }: LinkBarcodeButtonProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const linkBarcode = useAction(async () => {
    await submitCommand({ kind: 'link_barcode', ...link });
    onLink();
  });
  return (
    <>
      <ErrorNotice message={linkBarcode.error} />
      <SaveButton
        label="Link barcode"
        overrideLabel="Link anyway"
        duplicateQuery={{ table: 'products', id: link.product_id, barcode: link.barcode }}
        duplicateAction={onOpenOwner && { verb: 'Open', onSelect: onOpenOwner }}
        onSave={linkBarcode.run}
      />
    </>
  );
}
