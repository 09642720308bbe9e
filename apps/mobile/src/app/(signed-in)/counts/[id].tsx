import { CountDetailScreen } from '@/features/count/history/count-detail-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', CountDetailScreen);
