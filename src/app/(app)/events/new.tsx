export { NewEventScreen as default } from '@/screens/NewEventScreen';
