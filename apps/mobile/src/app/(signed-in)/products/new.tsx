import { NewProductScreen } from '@/features/parts/new-product-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', NewProductScreen);
