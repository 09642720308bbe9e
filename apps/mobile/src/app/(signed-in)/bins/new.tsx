import { NewBinScreen } from '@/features/parts/bins/new-bin-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', NewBinScreen);
