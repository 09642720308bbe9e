export { ReturnDetailScreen as default } from '@/features/returns/credits/return-detail-screen';
