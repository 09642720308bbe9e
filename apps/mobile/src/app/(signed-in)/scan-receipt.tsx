export { ScanReceiptScreen as default } from '@/features/receipts/scan/scan-receipt-screen';
