import { SuppliersScreen } from '@/features/suppliers/suppliers-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', SuppliersScreen);
