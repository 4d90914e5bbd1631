export { ConfirmEmailScreen as default } from '@/screens/ConfirmEmailScreen';
