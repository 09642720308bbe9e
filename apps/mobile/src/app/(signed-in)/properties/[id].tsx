import { EditPropertyScreen } from '@/features/catalog/edit-property-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditPropertyScreen);
