import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

export function JobButtons(): ReactNode {
  return (
    <>
      <Row align="stretch">
        <Button
          fill
          shape="tile"
          variant="secondary"
          label="Receive"
          icon={PackageCheck}
          onPress={() => router.push('/receive')}
        />
        <Button
          fill
          shape="tile"
          variant="secondary"
          label="Count"
          icon={ClipboardList}
          onPress={() => router.push('/count')}
        />
        <Button
          fill
          shape="tile"
          variant="secondary"
          label="Transfer"
          icon={ArrowLeftRight}
          onPress={() => router.push('/transfer')}
        />
      </Row>
      <Row align="stretch">
        <Button
          fill
          shape="tile"
          variant="secondary"
          label="Scan Receipt"
          icon={ReceiptText}
          onPress={() => router.push('/scan-receipt')}
        />
        <Button fill shape="tile" label="Issue" icon={PackageMinus} onPress={() => router.push('/issue')} />
      </Row>
    </>
  );
}
