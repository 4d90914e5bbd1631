import { createLazyScreen } from '@/screens/createLazyScreen';

export default createLazyScreen('GoalScreen');
