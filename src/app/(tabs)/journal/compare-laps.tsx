export { CompareLapsScreen as default } from '@/components/traces/compare-laps-screen';
