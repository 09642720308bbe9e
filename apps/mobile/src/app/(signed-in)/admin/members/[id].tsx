import { EditMemberScreen } from '@/features/admin/edit-member-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', EditMemberScreen);
