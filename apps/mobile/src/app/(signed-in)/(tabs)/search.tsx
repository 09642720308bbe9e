import { memo } from 'react';
import { SearchScreen } from '@/features/products/search-screen';

export default memo(SearchScreen);
