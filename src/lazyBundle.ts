// The components that signing in and Today do not need for their first frame. On the web they and
// their libraries form a second script. It has this one entry point, because Expo loads every
// module that two dynamic imports share before the first screen.

export { LibraryPreloader } from './components/navigation/LibraryPreloader';
export { DragHandle } from './components/todos/list/DragHandle';
export { QuickAddSheet } from './components/todos/quickAdd/QuickAddSheet';
export { AboutScreen } from './screens/AboutScreen';
export { AgendaScreen } from './screens/AgendaScreen';
export { CalendarScreen } from './screens/CalendarScreen';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { CompletedGoalsScreen } from './screens/CompletedGoalsScreen';
export { DiaryListScreen } from './screens/DiaryListScreen';
export { DiaryScreen } from './screens/DiaryScreen';
export { EditEventScreen } from './screens/EditEventScreen';
export { EditGoalScreen } from './screens/EditGoalScreen';
export { EditRoutineScreen } from './screens/EditRoutineScreen';
export { EditTodoScreen } from './screens/EditTodoScreen';
export { EventListScreen } from './screens/EventListScreen';
export { ExportScreen } from './screens/ExportScreen';
export { GoalListScreen } from './screens/GoalListScreen';
export { GoalScreen } from './screens/GoalScreen';
export { ImportScreen } from './screens/ImportScreen';
export { InfoScreen } from './screens/InfoScreen';
export { NewEventScreen } from './screens/NewEventScreen';
export { NewGoalScreen } from './screens/NewGoalScreen';
export { NewRoutineScreen } from './screens/NewRoutineScreen';
export { NewTodoScreen } from './screens/NewTodoScreen';
export { PlanScreen } from './screens/PlanScreen';
export { RoutinesScreen } from './screens/RoutinesScreen';
export { SearchScreen } from './screens/SearchScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { StartScreen } from './screens/StartScreen';
export { SyncScreen } from './screens/SyncScreen';
export { TodosScreen } from './screens/TodosScreen';
export { VisionListScreen } from './screens/VisionListScreen';
export { YearReviewScreen } from './screens/YearReviewScreen';
export { AnimatedDash } from './shared/art/AnimatedDash';
export { SheetView } from './shared/components/sheet/SheetView';
