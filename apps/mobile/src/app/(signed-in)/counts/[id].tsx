export { CountDetailScreen as default } from '@/features/count/history/count-detail-screen';
