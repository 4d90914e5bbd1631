export { EventScreen as default } from '@/screens/EventScreen';
