export { SerialNumbersScreen as default } from '@/features/serial-numbers/serial-numbers-screen';
