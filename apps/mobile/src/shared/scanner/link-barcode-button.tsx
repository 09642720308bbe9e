import type { LinkBarcodePayload } from '@fti/domain/commands/barcodes/link-barcode';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';

export function LinkBarcodeButton({
  link,
  onLink,
}: {
  link: LinkBarcodePayload;
  onLink: () => void;
}): ReactNode {
  const submitCommand = useSubmitCommand();
  const linkBarcode = useAction(async () => {
    await submitCommand({ kind: 'link_barcode', ...link });
    onLink();
  });
  return (
    <>
      <ErrorNotice message={linkBarcode.error} />
      <Button label="Link barcode" onPress={linkBarcode.run} />
    </>
  );
}
