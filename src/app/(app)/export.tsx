export { ExportScreen as default } from '@/screens/ExportScreen';
