import { RejectionsScreen } from '@/features/rejections/rejections-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', RejectionsScreen);
