import { ImportDetailScreen } from '@/features/imports/import-detail-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ImportDetailScreen);
