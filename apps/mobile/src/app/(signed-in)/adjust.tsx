export { AdjustScreen as default } from '@/features/adjust/adjust-screen';
