import { ReversalScreen } from '@/features/movements/reversal-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ReversalScreen);
