import { BinsScreen } from '@/features/catalog/bins-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', BinsScreen);
