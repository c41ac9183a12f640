export { PressureCheckScreen as default } from '@/components/pressure-check/pressure-check-screen';
