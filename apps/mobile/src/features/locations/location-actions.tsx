import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useIsDesk } from '@/ui/theme';

const ACTIONS = [
  { label: 'Propose Restock', path: '/restock', icon: ShoppingCart, variant: 'secondary' },
  { label: 'Transfer', path: '/transfer', icon: ArrowLeftRight, variant: 'secondary' },
  { label: 'Count', path: '/count', icon: ClipboardList, variant: 'primary' },
] as const;

/** One row, so the list keeps most of a small screen. A phone has no width for the icons. */
export function LocationActions({ locationId }: { locationId: string }): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Row align="stretch">
      {ACTIONS.map(({ label, path, icon, variant }) => (
        <Button
          key={path}
          fill
          label={label}
          variant={variant}
          icon={isDesk ? icon : undefined}
          onPress={() => router.push(`${path}?location=${locationId}`)}
        />
      ))}
    </Row>
  );
}
