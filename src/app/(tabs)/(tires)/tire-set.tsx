export { TireSetScreen as default } from '@/components/tires/tire-set-screen';
