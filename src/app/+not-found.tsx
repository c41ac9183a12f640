export { MissingScreen as default } from '@/components/navigation/missing-screen';
