import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/button';
import { Row } from '@/ui/layout';

function ActionButton({
  href,
  ...props
}: Pick<ButtonProps, 'label' | 'icon' | 'variant'> & { href: string }): ReactNode {
  return <Button fill shape="tile" variant="secondary" {...props} onPress={() => router.push(href)} />;
}

export function ActionButtons(): ReactNode {
  return (
    <>
      <Row align="stretch">
        <ActionButton label="Receive" icon={PackageCheck} href="/receive" />
        <ActionButton label="Count" icon={ClipboardList} href="/count" />
        <ActionButton label="Transfer" icon={ArrowLeftRight} href="/transfer" />
      </Row>
      <Row align="stretch">
        <ActionButton label="Scan Receipt" icon={ReceiptText} href="/scan-receipt" />
        <ActionButton label="Issue" icon={PackageMinus} href="/issue" variant="primary" />
      </Row>
    </>
  );
}
