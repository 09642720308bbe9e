export { ProductScreen as default } from '@/features/parts/product-screen';
