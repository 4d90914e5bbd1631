import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Feather from 'lucide-react-native/icons/feather';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Target from 'lucide-react-native/icons/target';

import type { ListedTable } from '@/db/selectors/search';
import type { VisionColor } from '@domain/records/constants';

type ListDescriptor = {
  label: string;
  description: string;
  icon: LucideIcon;
  color: VisionColor;
  href: Href;
};

export const LIST_DESCRIPTORS: Record<ListedTable, ListDescriptor> = {
  visions: {
    label: 'Visions',
    description: 'Where you’re heading',
    icon: Sparkle,
    color: 'violet',
    href: '/visions',
  },
  goals: {
    label: 'Goals',
    description: 'Under way and completed',
    icon: Target,
    color: 'ember',
    href: '/goals',
  },
  routines: {
    label: 'Routines',
    description: 'What you keep doing',
    icon: Repeat,
    color: 'teal',
    href: '/routines',
  },
  events: {
    label: 'Events',
    description: 'Coming up and past',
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
    description: 'The days you wrote down',
    icon: Feather,
    color: 'rose',
    href: '/diary',
  },
};
