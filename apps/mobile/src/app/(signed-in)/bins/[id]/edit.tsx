import { EditBinScreen } from '@/features/catalog/edit-bin-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditBinScreen);
