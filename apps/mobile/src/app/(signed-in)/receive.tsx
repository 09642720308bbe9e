export { ReceiveScreen as default } from '@/features/orders/receive/receive-screen';
