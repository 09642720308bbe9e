export { TechnicianHome as default } from '@/features/home/technician-home';
