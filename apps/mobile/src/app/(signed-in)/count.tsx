export { CountScreen as default } from '@/features/count/count-screen';
