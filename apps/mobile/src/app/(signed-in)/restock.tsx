export { RestockScreen as default } from '@/features/orders/restock/restock-screen';
