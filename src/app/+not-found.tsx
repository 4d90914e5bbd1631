export { NotFound as default } from '@/shared/components/NotFound';
