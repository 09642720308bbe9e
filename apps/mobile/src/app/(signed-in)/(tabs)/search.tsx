import { memo } from 'react';
import { SearchScreen } from '@/features/parts/search-screen';

export default memo(SearchScreen);
