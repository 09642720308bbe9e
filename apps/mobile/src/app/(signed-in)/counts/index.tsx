import { CountListScreen } from '@/features/count/history/count-list-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', CountListScreen);
