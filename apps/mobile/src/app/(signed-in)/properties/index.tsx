import { PropertiesScreen } from '@/features/properties/properties-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', PropertiesScreen);
