import { LocationsScreen } from '@/features/admin/locations-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', LocationsScreen);
