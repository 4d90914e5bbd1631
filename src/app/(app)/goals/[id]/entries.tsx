export { GoalEntriesScreen as default } from '@/screens/GoalEntriesScreen';
