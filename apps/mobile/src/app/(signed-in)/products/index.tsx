import { CatalogScreen } from '@/features/parts/catalog-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', CatalogScreen);
