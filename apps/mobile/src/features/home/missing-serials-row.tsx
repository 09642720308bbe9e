import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listInstalledParts } from '@/data/queries/installations';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';

export function MissingSerialsRow(): ReactNode {
  const parts = listInstalledParts(useSnapshot(), { missing: 'serial_numbers' });
  if (parts.length === 0) return null;
  const missingCount = parts.reduce((sum, part) => sum + part.missingCount, 0);
  return (
    <RowGroup>
      <ListRow
        icon={ScanBarcode}
        title={`${formatCount(missingCount, 'serial number')} to add`}
        onPress={() => router.push('/serial-numbers')}
      />
    </RowGroup>
  );
}
