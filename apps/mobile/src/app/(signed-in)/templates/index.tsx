import { TemplatesScreen } from '@/features/templates/templates-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', TemplatesScreen);
