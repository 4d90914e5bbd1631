export { RoutineOrderScreen as default } from '@/screens/RoutineOrderScreen';
