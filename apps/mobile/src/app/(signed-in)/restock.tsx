export { RestockScreen as default } from '@/features/orders/page/orders-screen';
