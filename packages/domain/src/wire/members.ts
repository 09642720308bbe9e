import type { Timestamp } from '../primitives/time';
import type { Member } from '../rows/organization';
import type { ErrorResponse } from './session';

export const INVITATION_LIFETIME = { days: 7 } as const;

export interface InvitationRequest extends Pick<Member, 'display_name' | 'role' | 'is_admin'> {
  email: string;
  /** The locations that the member is assigned on acceptance. */
  location_ids: string[];
}

/** `delayed`: the mail server has not accepted the mail, and the job is retrying. */
export type InvitationStatus = 'sending' | 'delayed' | 'sent' | 'expired';

export interface Invitation extends InvitationRequest {
  id: string;
  status: InvitationStatus;
  sent_at: Timestamp | null;
}

/** What only admins may read about members. Devices do not store it. */
export interface MemberDirectory {
  emails_by_member_id: Record<string, string>;
  invitations: Invitation[];
  /** When each of a member's signed-in devices last synced, to within a JWT's lifetime. Latest first. Server 1.0.0 omits it. */
  last_syncs_by_member_id?: Record<string, Timestamp[]>;
}

export const DEACTIVATED_CODE = 'deactivated';
export const DEACTIVATED_MESSAGE = 'Your account has been deactivated';

/** The refusal of a deactivated user's sign-in. */
export interface DeactivatedResponse extends ErrorResponse {
  /** The user's deactivated members, by which a device finds their unsent work. */
  member_ids: string[];
}

/** Carries only the fields that change. */
export interface MemberUpdate extends Partial<Pick<Member, 'display_name' | 'role' | 'is_admin' | 'active'>> {
  add_location_ids?: string[];
  remove_location_ids?: string[];
}
