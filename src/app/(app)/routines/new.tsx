export { NewRoutineScreen as default } from '@/screens/NewRoutineScreen';
