export { CountShelfScreen as default } from '@/features/count/count-shelf-screen';
