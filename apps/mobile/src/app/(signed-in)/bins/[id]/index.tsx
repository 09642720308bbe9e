export { BinScreen as default } from '@/features/parts/bins/bin-screen';
