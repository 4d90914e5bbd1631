export { CompletedGoalsScreen as default } from '@/screens/CompletedGoalsScreen';
