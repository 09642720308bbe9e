export { MovementScreen as default } from '@/features/movements/movement-screen';
