export { ReceiptScreen as default } from '@/features/receipts/detail/receipt-screen';
