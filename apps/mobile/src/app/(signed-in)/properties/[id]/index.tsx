export { PropertyScreen as default } from '@/features/properties/property-screen';
