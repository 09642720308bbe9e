export { LocationScreen as default } from '@/features/locations/location-screen';
