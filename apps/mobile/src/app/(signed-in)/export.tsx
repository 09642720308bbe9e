import { ExportScreen } from '@/features/imports/export-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ExportScreen);
