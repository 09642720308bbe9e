import { ReportScreen } from '@/features/reports/report-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ReportScreen);
