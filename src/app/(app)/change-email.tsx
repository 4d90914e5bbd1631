export { ChangeEmailScreen as default } from '@/screens/ChangeEmailScreen';
