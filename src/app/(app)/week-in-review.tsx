export { WeekReviewScreen as default } from '@/screens/WeekReviewScreen';
