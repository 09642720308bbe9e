import { PurchaseOrdersScreen } from '@/features/orders/purchase-orders/purchase-orders-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', PurchaseOrdersScreen);
