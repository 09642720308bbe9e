import { EditBinScreen } from '@/features/parts/bins/edit-bin-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditBinScreen);
