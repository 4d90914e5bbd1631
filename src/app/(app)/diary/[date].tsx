export { DiaryScreen as default } from '@/screens/DiaryScreen';
