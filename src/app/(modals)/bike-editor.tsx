export { BikeEditorScreen as default } from '@/components/garage/bike-editor-screen';
