export { WeeklyReviewScreen as default } from '@/features/review/WeeklyReviewScreen';
