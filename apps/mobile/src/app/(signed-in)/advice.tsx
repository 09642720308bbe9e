import { AdviceScreen } from '@/features/advice/advice-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', AdviceScreen);
