export { OrderScreen as default } from '@/features/orders/detail/order-screen';
