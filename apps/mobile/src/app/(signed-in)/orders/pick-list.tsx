export { PickListScreen as default } from '@/features/orders/pick-list/pick-list-screen';
