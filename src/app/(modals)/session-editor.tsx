export { SessionEditorScreen as default } from '@/components/journal/session-editor-screen';
