export { NewGoalScreen as default } from '@/screens/NewGoalScreen';
