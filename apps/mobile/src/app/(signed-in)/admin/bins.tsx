import { BinsScreen } from '@/features/parts/bins/bins-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', BinsScreen);
