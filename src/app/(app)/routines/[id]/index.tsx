export { RoutineScreen as default } from '@/screens/RoutineScreen';
