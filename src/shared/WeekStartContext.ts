import { createContext } from 'react';

import type { WeekStart } from '@domain/dates/localDate';

/** The account's first day of the week, for components that cannot read the store. */
export const WeekStartContext = createContext<WeekStart>('mon');
