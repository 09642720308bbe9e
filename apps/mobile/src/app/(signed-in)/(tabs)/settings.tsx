import { memo } from 'react';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default memo(SettingsScreen);
