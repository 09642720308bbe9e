import { NewBinScreen } from '@/features/catalog/new-bin-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', NewBinScreen);
