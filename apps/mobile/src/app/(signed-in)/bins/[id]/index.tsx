export { BinScreen as default } from '@/features/bins/bin-screen';
