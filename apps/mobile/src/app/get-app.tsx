export { GetAppScreen as default } from '@/features/session/get-app-screen';
