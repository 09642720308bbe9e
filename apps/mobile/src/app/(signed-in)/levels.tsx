import { LevelsScreen } from '@/features/templates/levels/levels-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', LevelsScreen);
