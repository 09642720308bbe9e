import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { Glyph } from '@/ui/icon';

export interface Destination {
  label: string;
  href: string;
  icon: Glyph;
}

export const HOME: Destination = { label: 'Home', href: '/', icon: House };
export const SEARCH: Destination = { label: 'Search', href: '/search', icon: Search };
export const MANAGE: Destination = { label: 'Manage', href: '/manage', icon: LayoutGrid };
export const SETTINGS: Destination = { label: 'Settings', href: '/settings', icon: Settings };

/**
 * Returns the one of `destinations` that `pathname` lies under, or else the one that usually leads to it.
 * `manageDestinations` are those that Manage leads to.
 */
export function findCurrentDestination(
  destinations: Destination[],
  manageDestinations: Destination[],
  pathname: string,
): Destination | undefined {
  const containsPath = ({ href }: Destination): boolean =>
    pathname === href || pathname.startsWith(`${href}/`);
  const destination = destinations.find(containsPath);
  if (destination) return destination;
  if (manageDestinations.some(containsPath)) return MANAGE;
  if (pathname.startsWith('/admin/')) return SETTINGS;
  return pathname.startsWith('/locations/') ? HOME : undefined;
}
