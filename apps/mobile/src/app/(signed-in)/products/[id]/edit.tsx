import { EditProductScreen } from '@/features/catalog/edit-product-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', EditProductScreen);
