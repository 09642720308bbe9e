import { ReorderScreen } from '@/features/orders/reorder/reorder-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ReorderScreen);
