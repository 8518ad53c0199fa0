export { DocumentListScreen as default } from '@/features/documents/DocumentListScreen';
