export { DueScreen as default } from '@/features/dashboard/DueScreen';
