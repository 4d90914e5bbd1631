export { EventListScreen as default } from '@/screens/EventListScreen';
