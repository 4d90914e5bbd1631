import { createNotifier } from './notifier/createNotifier';
import type { Services } from './Services';

export function createPlatformServices(): Partial<Services> {
  return { notifier: createNotifier() };
}
