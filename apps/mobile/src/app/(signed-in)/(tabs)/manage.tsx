import { memo } from 'react';
import { ManageScreen } from '@/features/shell/manage-screen';
import { restrictToRole } from '@/shared/role-gate';

export default memo(restrictToRole('manager', ManageScreen));
