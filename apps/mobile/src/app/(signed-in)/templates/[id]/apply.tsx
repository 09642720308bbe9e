import { ApplyTemplateScreen } from '@/features/templates/apply/apply-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', ApplyTemplateScreen);
