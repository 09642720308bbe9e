import { TemplateScreen } from '@/features/templates/template-detail';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', TemplateScreen);
