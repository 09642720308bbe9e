import { ExternalOrderScreen } from '@/features/orders/external/external-order-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ExternalOrderScreen);
