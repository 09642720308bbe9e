import { CatalogScreen } from '@/features/catalog/catalog-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', CatalogScreen);
