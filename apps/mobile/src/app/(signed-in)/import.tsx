import { ImportScreen } from '@/features/imports/import-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ImportScreen);
