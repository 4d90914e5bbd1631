export { EditTodoScreen as default } from '@/screens/EditTodoScreen';
