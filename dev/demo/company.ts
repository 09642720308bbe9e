import { deriveId } from '@fti/domain/primitives/ids';
import type { LocationKind } from '@fti/domain/rows/locations';
import type { Role } from '@fti/domain/rows/organization';
import type { Trade } from './catalog';

export interface DemoMember {
  id: string;
  email: string;
  name: string;
  role: Role;
}

export interface DemoLocation {
  id: string;
  name: string;
  kind: LocationKind;
  trades: Trade[];
  member: DemoMember;
  /** From 0 to 1: how often this location's member loses parts or skips paperwork. */
  errorRate: number;
}

export const DEMO_ORGANIZATION = { id: deriveId('demo-organization'), name: 'Ridgeline Plumbing & Air' };
export const EMPTY_ORGANIZATION = { id: deriveId('demo-empty-organization'), name: 'Harbor Mechanical' };

function defineMember(mailbox: string, name: string, role: Role = 'technician'): DemoMember {
  return { id: deriveId('demo-member', mailbox), email: `${mailbox}@example.com`, name, role };
}

export const DEMO_TECHNICIAN = defineMember('tech', 'Sam Rivera');
export const DEMO_MANAGER = defineMember('manager', 'Dana Whitfield', 'manager');
export const DEMO_CLERK = defineMember('clerk', 'Chris Doyle');
export const NEW_ADMIN = defineMember('new-admin', 'Alex Morgan', 'manager');
export const UNLINKED_EMAIL = 'unlinked@example.com';

function defineVan(name: string, member: DemoMember, trades: Trade[], errorRate: number): DemoLocation {
  return { id: deriveId('demo-location', name), name, kind: 'van', trades, member, errorRate };
}

export const DEMO_VANS: DemoLocation[] = [
  defineVan('Van 1', DEMO_TECHNICIAN, ['plumbing'], 0.12),
  defineVan('Van 2', defineMember('priya', 'Priya Nair'), ['hvac'], 0.03),
  defineVan('Van 3', defineMember('marcus', 'Marcus Bell'), ['plumbing'], 0.9),
  defineVan('Van 4', defineMember('elena', 'Elena Sokolov'), ['hvac', 'electrical'], 0.4),
  defineVan('Van 5', defineMember('tom', 'Tom Okafor'), ['electrical'], 0.08),
  defineVan('Van 6', defineMember('grace', 'Grace Lindqvist'), ['plumbing', 'hvac'], 0.3),
];

export const DEMO_WAREHOUSE: DemoLocation = {
  ...defineVan('Warehouse', DEMO_MANAGER, ['plumbing', 'hvac', 'electrical'], 0.05),
  kind: 'warehouse',
};

export const DEMO_PROPERTIES = [
  ['Unit 4B', '210 Alder Court'],
  ['Unit 2A', '210 Alder Court'],
  ['Unit 7C', '210 Alder Court'],
  ['Lopez house', '48 Juniper Lane'],
  ['Chen house', '1127 Foothill Road'],
  ['Baker duplex', '903 Mill Street'],
  ['Maple Dental', '75 Commerce Way, Suite 200'],
  ['Corner Bakery', '12 Main Street'],
  ['Lakeview School', '400 Lakeview Drive'],
  ['Building C', '3300 Orchard Parkway'],
  ['Patel house', '66 Quarry Ridge'],
  ['Sunrise Care Home', '18 Meadow Avenue'],
  ['Nguyen house', '2741 Cedar Street'],
  ['Fire Station 3', '150 Depot Road'],
].map(([label = '', address_text = '']) => ({
  property_id: deriveId('demo-property', label),
  label,
  address_text,
}));
