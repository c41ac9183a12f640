export { GarageScreen as default } from '@/components/garage/garage-screen';
