export { VisionListScreen as default } from '@/screens/VisionListScreen';
