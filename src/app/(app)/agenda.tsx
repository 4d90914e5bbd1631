import { createLazyScreen } from '@/screens/createLazyScreen';

export default createLazyScreen('AgendaScreen');
