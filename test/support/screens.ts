/** Every signed-in address for the sample account `rows`, with a heading that its screen shows. */
export function listScreens(rows) {
  const activeGoal = rows.goals.find(({ status }) => status === 'active');
  const achievedGoal = rows.goals.find(({ status }) => status === 'achieved');
  return [
    ['today', '/', /^Good /],
    ['plan', '/plan', /^Plan$/],
    ['calendar', '/calendar', /\d{4}/],
    ['info', '/info', /^Info$/],
    ['settings', '/settings', /^Settings$/],
    ['start', '/start', /dream/],
    ['goal', `/goals/${activeGoal.id}`, activeGoal.title],
    ['goal-story', `/goals/${achievedGoal.id}`, achievedGoal.title],
    ['new-goal', '/goals/new', /New goal/],
    ['edit-goal', `/goals/${activeGoal.id}/edit`, /Edit goal/],
    ['completed-goals', '/completed-goals', /Completed goals/],
    ['year-in-review', '/year-in-review', /in review/i],
    ['routines', '/routines', /Routines/],
    ['new-routine', '/routines/new', /New routine/],
    ['edit-routine', `/routines/${rows.routines[0].id}`, /routine/i],
    ['todos', '/todos', /To-dos/],
    ['new-todo', '/todos/new', /New to-do/],
    ['edit-todo', `/todos/${rows.todos[1].id}`, /to-do/i],
    ['agenda', '/agenda', /Agenda/],
    ['new-event', '/events/new', /New event/],
    ['edit-event', `/events/${rows.events[1].id}`, /event/i],
    ['diary-entry', `/diary/${rows.diary_entries.at(-1).date}`, /day/],
    ['vision-list', '/visions', /Visions/],
    ['goal-list', '/goals', /Goals/],
    ['event-list', '/events', /Events/],
    ['diary-list', '/diary', /Diary/],
    ['search', '/search', /Search/],
    ['sync', '/sync', /Sync/],
    ['import', '/import', /Import/],
    ['export', '/export', /Export/],
    ['change-password', '/change-password', /password/],
    ['about', '/about', /About|Waylight/],
  ].map(([name, path, heading]) => ({ name, path, heading }));
}
