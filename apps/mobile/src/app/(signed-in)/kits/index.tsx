import { KitsScreen } from '@/features/kits/kits-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', KitsScreen);
