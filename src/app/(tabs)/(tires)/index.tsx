export { TireSelectorScreen as default } from '@/components/tire-selector/tire-selector-screen';
