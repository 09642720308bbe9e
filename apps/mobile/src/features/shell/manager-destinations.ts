import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Destination } from './destinations';

// Apart from `destinations`, so that a technician's start does not evaluate these icons.

/** A manager's sidebar at desk size, and their Manage tab on a phone. */
export const MANAGER_DESTINATIONS: Destination[] = [
  { label: 'Orders', href: '/orders', icon: ShoppingCart },
  { label: 'Receive', href: '/receive', icon: PackageCheck },
  { label: 'Receipts', href: '/receipts', icon: ReceiptText },
  { label: 'To bill', href: '/billing', icon: BadgeDollarSign },
  { label: 'Counts', href: '/counts', icon: ClipboardList },
  { label: 'Movements', href: '/movements', icon: ScrollText },
  { label: 'Reports', href: '/reporting', icon: ChartColumn },
];

/** The rest of the Manage screen. */
export const MANAGE_SECTIONS: { title: string; destinations: Destination[] }[] = [
  {
    title: 'Stock',
    destinations: [
      { label: 'Issue Parts', href: '/issue', icon: PackageMinus },
      { label: 'Transfer', href: '/transfer', icon: ArrowLeftRight },
      { label: 'Return to supplier', href: '/return', icon: Undo2 },
      { label: 'Credits owed', href: '/returns', icon: HandCoins },
      { label: 'Requests', href: '/requests', icon: HandHelping },
      { label: 'Handovers', href: '/handovers', icon: PackageOpen },
      { label: 'Serial numbers', href: '/serial-numbers', icon: ScanBarcode },
      { label: 'Stock advice', href: '/advice', icon: Lightbulb },
      { label: 'Rejected changes', href: '/rejections', icon: TriangleAlert },
    ],
  },
  {
    title: 'Catalog',
    destinations: [
      { label: 'Parts', href: '/products', icon: Wrench },
      { label: 'Kits', href: '/kits', icon: Layers },
      { label: 'Cost differences', href: '/cost-differences', icon: Diff },
      { label: 'Bins', href: '/admin/bins', icon: Boxes },
      { label: 'Suppliers', href: '/suppliers', icon: Store },
      { label: 'Properties', href: '/properties', icon: MapPin },
    ],
  },
  {
    title: 'Set up',
    destinations: [
      { label: 'Import', href: '/import', icon: FileUp },
      { label: 'Van templates', href: '/templates', icon: Copy },
      { label: 'Edit levels', href: '/levels', icon: SlidersHorizontal },
      { label: 'Labels', href: '/labels', icon: Tags },
      { label: 'Export', href: '/export', icon: FileDown },
    ],
  },
];

/** Whether the route named `routeName`, such as "movements/index", is one of `MANAGER_DESTINATIONS`. */
export function isManagerDestination(routeName: string): boolean {
  return MANAGER_DESTINATIONS.some(({ href }) => href === `/${routeName.replace(/\/index$/, '')}`);
}

export function listManageDestinations(): Destination[] {
  return MANAGE_SECTIONS.flatMap((section) => section.destinations);
}
