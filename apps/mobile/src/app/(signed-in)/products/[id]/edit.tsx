import { EditProductScreen } from '@/features/parts/edit-product-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditProductScreen);
