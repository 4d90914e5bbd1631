export { YearReviewScreen as default } from '@/screens/YearReviewScreen';
