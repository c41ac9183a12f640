export { DayEditorScreen as default } from '@/components/journal/day-editor-screen';
