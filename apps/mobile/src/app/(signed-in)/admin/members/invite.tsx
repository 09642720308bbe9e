import { InviteMemberScreen } from '@/features/admin/invite-member-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', InviteMemberScreen);
