export { SearchScreen as default } from '@/features/parts/search-screen';
