import { MembersScreen } from '@/features/admin/members-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', MembersScreen);
