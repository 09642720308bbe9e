export { HandoversScreen as default } from '@/features/handovers/handovers-screen';
