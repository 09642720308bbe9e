import { CostDifferencesScreen } from '@/features/receipts/costs/cost-differences-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', CostDifferencesScreen);
