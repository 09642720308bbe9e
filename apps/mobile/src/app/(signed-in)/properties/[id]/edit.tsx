import { EditPropertyScreen } from '@/features/properties/edit-property-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditPropertyScreen);
