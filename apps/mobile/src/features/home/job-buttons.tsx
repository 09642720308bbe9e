import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/button';
import { Row } from '@/ui/layout';

function JobButton({
  href,
  ...props
}: Pick<ButtonProps, 'label' | 'icon' | 'variant'> & { href: string }): ReactNode {
  return <Button fill shape="tile" variant="secondary" {...props} onPress={() => router.push(href)} />;
}

export function JobButtons(): ReactNode {
  return (
    <>
      <Row align="stretch">
        <JobButton label="Receive" icon={PackageCheck} href="/receive" />
        <JobButton label="Count" icon={ClipboardList} href="/count" />
        <JobButton label="Transfer" icon={ArrowLeftRight} href="/transfer" />
      </Row>
      <Row align="stretch">
        <JobButton label="Scan Receipt" icon={ReceiptText} href="/scan-receipt" />
        <JobButton label="Issue" icon={PackageMinus} href="/issue" variant="primary" />
      </Row>
    </>
  );
}
