import { PhoneAppScreen } from '@/features/admin/phone-app-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('admin', PhoneAppScreen);
