export { NewRequestScreen as default } from '@/features/requests/new-request-screen';
