import { memo } from 'react';
import { HomeScreen } from '@/features/home/home-screen';

export default memo(HomeScreen);
