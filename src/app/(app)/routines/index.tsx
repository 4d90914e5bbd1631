export { RoutinesScreen as default } from '@/screens/RoutinesScreen';
