import { BillingScreen } from '@/features/billing/billing-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', BillingScreen);
