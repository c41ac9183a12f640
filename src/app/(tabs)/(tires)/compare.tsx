export { CompareScreen as default } from '@/components/tires/compare-screen';
