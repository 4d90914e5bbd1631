export { EditEventScreen as default } from '@/screens/EditEventScreen';
