export { ReceiptsScreen as default } from '@/features/receipts/list/receipts-screen';
