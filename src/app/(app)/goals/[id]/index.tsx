export { GoalScreen as default } from '@/screens/GoalScreen';
