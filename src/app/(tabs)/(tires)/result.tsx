export { ResultScreen as default } from '@/components/tires/result-screen';
