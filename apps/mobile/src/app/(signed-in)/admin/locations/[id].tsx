import { EditLocationScreen } from '@/features/admin/edit-location-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', EditLocationScreen);
