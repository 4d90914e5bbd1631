export { EditGoalScreen as default } from '@/screens/EditGoalScreen';
