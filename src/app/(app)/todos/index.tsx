export { TodosScreen as default } from '@/screens/TodosScreen';
