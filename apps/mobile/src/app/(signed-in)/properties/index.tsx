import { PropertiesScreen } from '@/features/catalog/properties-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', PropertiesScreen);
