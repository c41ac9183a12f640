export { AdHocBikeScreen as default } from '@/components/classes/ad-hoc-bike-screen';
