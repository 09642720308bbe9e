import { LabelsScreen } from '@/features/labels/labels-screen';
import { restrictToRole } from '@/shared/role-gate';

export default restrictToRole('manager', LabelsScreen);
