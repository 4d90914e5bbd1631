import type { LucideIconData } from '@lucide/icons';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Feather from '@lucide/icons/icons/feather';
import ListChecks from '@lucide/icons/icons/list-checks';
import Repeat from '@lucide/icons/icons/repeat';
import Sparkle from '@lucide/icons/icons/sparkle';
import Target from '@lucide/icons/icons/target';
import type { Href } from 'expo-router';

import type { ListedTable } from '@/db/selectors/search';
import type { VisionColor } from '@domain/records/constants';

type ListDescriptor = {
  label: string;
  description: string;
  icon: LucideIconData;
  color: VisionColor;
  href: Href;
};

export const LIST_DESCRIPTORS: Record<ListedTable, ListDescriptor> = {
  visions: {
    label: 'Visions',
    description: 'Your dreams',
    icon: Sparkle,
    color: 'violet',
    href: '/visions',
  },
  goals: {
    label: 'Goals',
    description: 'Steps on the way',
    icon: Target,
    color: 'ember',
    href: '/goals',
  },
  routines: {
    label: 'Routines',
    description: 'What you repeat',
    icon: Repeat,
    color: 'teal',
    href: '/routines',
  },
  events: {
    label: 'Events',
    description: 'Your schedule',
    icon: CalendarDays,
    color: 'sky',
    href: '/events',
  },
  todos: {
    label: 'To-dos',
    description: 'Open and done',
    icon: ListChecks,
    color: 'gold',
    href: '/todos?view=all',
  },
  diary_entries: {
    label: 'Diary',
    description: 'Days in words',
    icon: Feather,
    color: 'rose',
    href: '/diary',
  },
};
