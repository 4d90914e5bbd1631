import { LoadingState } from '@/shared/components/LoadingState';
import { createLazyComponent, type LazyBundle } from '@/shared/createLazyComponent';

export function createLazyScreen(name: keyof LazyBundle & `${string}Screen`) {
  return createLazyComponent(name, <LoadingState />);
}
