import House from 'lucide-react-native/icons/house';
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
export const SETTINGS: Destination = { label: 'Settings', href: '/settings', icon: Settings };
