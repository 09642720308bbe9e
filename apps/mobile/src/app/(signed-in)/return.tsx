export { ReturnScreen as default } from '@/features/returns/form/return-screen';
