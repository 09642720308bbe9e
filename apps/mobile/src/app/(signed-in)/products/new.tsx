import { NewProductScreen } from '@/features/catalog/new-product-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', NewProductScreen);
