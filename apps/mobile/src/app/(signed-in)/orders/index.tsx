import { OrdersScreen } from '@/features/orders/page/orders-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', OrdersScreen);
