export { CorrectionScreen as default } from '@/features/movements/correction-screen';
