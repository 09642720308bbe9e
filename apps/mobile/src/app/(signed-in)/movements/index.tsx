import { InvestigationScreen } from '@/features/movements/investigation/investigation-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', InvestigationScreen);
