export { DraftEditorScreen as default } from '@/features/item-editor/DraftEditorScreen';
