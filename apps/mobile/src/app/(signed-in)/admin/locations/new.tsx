import { NewLocationScreen } from '@/features/admin/new-location-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', NewLocationScreen);
