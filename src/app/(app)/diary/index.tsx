export { DiaryListScreen as default } from '@/screens/DiaryListScreen';
