export { EditRoutineScreen as default } from '@/screens/EditRoutineScreen';
