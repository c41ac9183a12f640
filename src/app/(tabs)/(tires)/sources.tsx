export { SourcesScreen as default } from '@/components/tires/sources-screen';
