export { NewTodoScreen as default } from '@/screens/NewTodoScreen';
