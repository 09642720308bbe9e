import { IntegrationsScreen } from '@/features/integrations/integrations-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', IntegrationsScreen);
