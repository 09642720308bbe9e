import type { Timestamp } from '../primitives/time';

export interface Organization {
  id: string;
  name: string;
  time_zone: string;
  currency: string;
  created_at: Timestamp;
}

export const ROLES = ['technician', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  user_id: string;
  display_name: string;
  role: Role;
  is_admin: boolean;
  active: boolean;
}
