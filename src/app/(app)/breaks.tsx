export { BreaksScreen as default } from '@/screens/BreaksScreen';
