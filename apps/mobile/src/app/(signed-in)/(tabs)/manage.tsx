import { ManageScreen } from '@/features/shell/manage-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ManageScreen);
