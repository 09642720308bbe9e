import type { AttentionEntry, GroupEntry } from '@fti/domain/fleet/attention-entries';
import type { AttentionKind } from '@fti/domain/fleet/attention-item';
import { formatRoundedMoney } from '@fti/domain/primitives/money';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import FileSearch from 'lucide-react-native/icons/file-search';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Siren from 'lucide-react-native/icons/siren';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { EmptyState, LoadingState } from '@/ui/empty-state';
import { Icon, type Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';
import type { Fleet } from './use-fleet';

/** Red has already gone wrong, amber is about to or is unverified, and the accent is routine work. */
const KIND_ICONS: Record<AttentionKind, { glyph: Glyph; color: ColorName }> = {
  urgent_request: { glyph: Siren, color: 'danger' },
  disputed_handover: { glyph: PackageX, color: 'danger' },
  stuck_purchase_order: { glyph: MailWarning, color: 'danger' },
  rejected_changes: { glyph: CircleAlert, color: 'danger' },
  overdue_receipts: { glyph: ReceiptText, color: 'danger' },
  late_orders: { glyph: Clock, color: 'danger' },
  large_adjustments: { glyph: Diff, color: 'danger' },
  overdue_credits: { glyph: HandCoins, color: 'warning' },
  flagged_receipts: { glyph: Copy, color: 'warning' },
  due_receipts: { glyph: ReceiptText, color: 'warning' },
  unbilled_jobs: { glyph: BadgeDollarSign, color: 'warning' },
  issues_without_property: { glyph: MapPinOff, color: 'warning' },
  large_drop_offs: { glyph: ArrowLeftRight, color: 'warning' },
  abandoned_counts: { glyph: ClipboardX, color: 'warning' },
  unsynced_van: { glyph: CloudOff, color: 'warning' },
  changed_hands_van: { glyph: ClipboardList, color: 'warning' },
  uncounted_van: { glyph: ClipboardList, color: 'warning' },
  unchecked_invoices: { glyph: FileSearch, color: 'warning' },
  disputed_invoices: { glyph: FileSearch, color: 'danger' },
  unapplied_credit_memos: { glyph: ReceiptText, color: 'accent' },
  cost_differences: { glyph: Tag, color: 'accent' },
  proposals: { glyph: ShoppingCart, color: 'accent' },
  unplaced_orders: { glyph: Send, color: 'accent' },
  unpriced_parts: { glyph: Tag, color: 'accent' },
  duplicate_part: { glyph: Copy, color: 'accent' },
  duplicate_property: { glyph: Copy, color: 'accent' },
};

function NoItemsState({ fleet: { activity, hasReadFailed } }: { fleet: Fleet }): ReactNode {
  if (hasReadFailed) {
    return (
      <EmptyState icon={CloudOff} title="Nothing on this device" message="Reconnect to check the rest." />
    );
  }
  if (!activity) return <LoadingState label="Checking the fleet" />;
  return (
    <EmptyState
      icon={CircleCheck}
      title="Nothing needs attention"
      message="Proposals, late orders and large adjustments will appear here."
    />
  );
}

interface AttentionListProps {
  fleet: Fleet;
  header?: ReactElement;
}

export function AttentionList({ fleet, header }: AttentionListProps): ReactNode {
  const { currency } = useOrganization();
  const [openGroup, setOpenGroup] = useState<GroupEntry>();

  function openEntry(entry: AttentionEntry): void {
    if ('entries' in entry) return setOpenGroup(entry);
    setOpenGroup(undefined);
    router.push(entry.href);
  }

  const listProps = {
    getKey: (entry: AttentionEntry) => entry.key,
    empty: <NoItemsState fleet={fleet} />,
    renderItem: (entry: AttentionEntry) => (
      <ListRow
        leading={<Icon {...KIND_ICONS[entry.kind]} />}
        title={entry.title}
        subtitle={entry.subtitle}
        trailing={
          Math.round(entry.value) > 0 ? (
            <Text variant="label">{formatRoundedMoney(entry.value, currency)}</Text>
          ) : undefined
        }
        onPress={() => openEntry(entry)}
      />
    ),
  };
  return (
    <>
      <VirtualList {...listProps} items={fleet.attentionEntries} header={header} />
      {openGroup && (
        <Sheet title={openGroup.title} layout="fill" onClose={() => setOpenGroup(undefined)}>
          <VirtualList {...listProps} items={openGroup.entries} />
        </Sheet>
      )}
    </>
  );
}
