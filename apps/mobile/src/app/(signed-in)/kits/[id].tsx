import { KitScreen } from '@/features/kits/kit-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', KitScreen);
