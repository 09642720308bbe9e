export { ReturnsScreen as default } from '@/features/returns/credits/returns-screen';
