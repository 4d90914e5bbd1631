export { GoalListScreen as default } from '@/screens/GoalListScreen';
