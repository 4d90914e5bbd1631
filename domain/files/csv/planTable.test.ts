import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildGoal, buildVision } from '../../../test/support/rows';
import { updateRow } from '../../records/mutations';
import { compareManualOrder } from '../../todos/manualOrder';

function importLines(lines, { timeZone, dateOrder } = {}) {
  const result = new ImportAccount({ timeZone }).importFile(lines.join('\n'), { dateOrder });
  return { ...result, todos: [...result.todos].sort(compareManualOrder) };
}

describe('a spreadsheet', () => {
  const LINES = [
    'Task,Due,Notes,Done',
    'Oil the gate,2027-03-19,"Hinges, latch",no',
    'Return the crêpe pan,,,yes',
  ];
  const EXPECTED = [
    { title: 'Oil the gate', due_date: '2027-03-19', note: 'Hinges, latch', done: false },
    { title: 'Return the crêpe pan', due_date: null, note: null, done: true },
  ];
  const withDelimiter = (delimiter) => LINES.map((line) => line.replace(/,(?! )/g, delimiter));

  test.each([
    ['commas', LINES],
    ['semicolons', withDelimiter(';')],
    ['tabs', withDelimiter('\t')],
    ['spaces after separators', withDelimiter(', ')],
    ['a separator hint', ['sep=;', ...withDelimiter(';')]],
    ['a byte order mark and CRLF', [`\uFEFF${LINES.join('\r\n')}`]],
    ['CR line ends', [LINES.join('\r')]],
    ['headings in capitals', [LINES[0].toUpperCase(), ...LINES.slice(1)]],
    ['a title above the header', ['Tasks', '', ...LINES]],
    ['a Markdown code fence', ['```csv', ...LINES, '```']],
    ['empty rows', [LINES[0], ',,,', LINES[1], '  ', LINES[2], '']],
  ])('gives the same to-dos with %s', (_, lines) => {
    expect(importLines(lines).todos).toMatchObject(EXPECTED);
  });

  test.each([
    '19/03/2027',
    '3/19/27',
    '19.3.2027',
    '2027/03/19',
    '2027. 3. 19.',
    '20270319',
    '19 Mar 2027',
    '19-Mar-27',
    'March 19, 2027',
    'Friday, March 19, 2027',
    'Fri 19th March 2027',
    '46465',
    '2027-03-19 00:00:00',
  ])('reads the date %s', (text) => {
    const { todos } = importLines(['Title,Date', `Oil the gate,"${text}"`]);
    expect(todos).toMatchObject([{ due_date: '2027-03-19', due_time: null, note: null }]);
  });

  test.each(['3/19/2027 6:00 PM', '2027-03-19T18:00', '46465.75', '2027-03-19T17:00:00Z'])(
    'reads the time in %s',
    (text) => {
      expect(importLines(['Title,Date', `Call,${text}`]).todos).toMatchObject([
        { due_date: '2027-03-19', due_time: '18:00' },
      ]);
    },
  );

  test('asks when the day and month could be either way round', () => {
    expect(importLines(['Title,Date', 'Call,03/04/2027']).ambiguousDate).toEqual({
      text: '03/04/2027',
      dayFirst: '2027-04-03',
      monthFirst: '2027-03-04',
    });
  });

  test('applies the chosen date order', () => {
    const { todos } = importLines(['Title,Date', 'Call,03/04/2027'], { dateOrder: 'monthFirst' });
    expect(todos[0].due_date).toBe('2027-03-04');
  });

  test('infers the date order from another row', () => {
    const { ambiguousDate, todos } = importLines([
      'Title,Date',
      'Call,03/04/2027',
      'Write,03/25/2027',
    ]);
    expect([ambiguousDate, todos[0].due_date]).toEqual([null, '2027-03-04']);
  });

  test.each(['2027-02-30', '31 February 2027', 'irgendwann'])(
    'keeps the unreadable date %s in the note',
    (text) => {
      const { todos, items } = importLines(['Title,Date', `Call,${text}`]);
      expect(todos).toMatchObject([{ due_date: null, note: `Date: ${text}` }]);
      expect(items[0].adaptations).toHaveLength(1);
    },
  );

  test('dates the completion of an old to-do on its due date', () => {
    expect(importLines(['Title,Date,Done', 'Call,2026-02-03,x']).todos[0].done_at).toBe(
      '2026-02-03T11:00:00.000Z',
    );
  });

  test.each([
    ['20-Nov', '2027-11-20'],
    ['15 Aug', '2027-08-15'],
    ['11/20', '2027-11-20'],
    ['20 Dec', '2026-12-20'],
    ['12/20', '2026-12-20'],
    ['December 7', '2027-12-07'],
    ['29/2', '2028-02-29'],
  ])('in January 2027, reads %s of an open to-do as %s', (text, date) => {
    expect(importLines(['Title,Due', `Call,${text}`]).todos[0].due_date).toBe(date);
  });

  test.each(['20-Nov', '11/20'])('reads %s of a finished to-do as the last such date', (text) => {
    expect(importLines(['Title,Due,Done', `Call,${text},${text}`]).todos).toMatchObject([
      { due_date: '2026-11-20', done_at: '2026-11-20T11:00:00.000Z' },
    ]);
  });

  test('changes nothing when a date without a year is imported again months later', () => {
    const account = new ImportAccount();
    account.importFile('Title,Due\nCall,20 Jan 18:00');
    const { items } = account.planFile('Title,Due\nCall,20 Jan 18:00', { today: '2027-06-01' });
    expect(items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('leaves out a row whose note is too long, with the reason', () => {
    const { items } = importLines(['Title,Note', `Essay,"${'a, '.repeat(20_000)}"`, 'Call,']);
    expect(items).toMatchObject([
      { outcome: 'skipped', reason: expect.stringContaining('10,000 characters') },
      { outcome: 'added' },
    ]);
  });

  test('links the active one of two goals with the same title', () => {
    const vision = buildVision();
    const goals = ['achieved', 'active', 'abandoned'].map((status) =>
      buildGoal({ vision_id: vision.id, title: 'Run 10 km', status }),
    );
    const account = new ImportAccount().addRows({ visions: [vision], goals });
    expect(account.importFile('Title,Goal\nBuy shoes,run 10 km').todos[0].goal_id).toBe(
      goals[1].id,
    );
  });

  test('keeps a length that is out of range in the note', () => {
    expect(importLines(['Title,Length (minutes)', 'Call,5000']).todos).toMatchObject([
      { duration_min: null, note: 'Length: 5000' },
    ]);
  });

  test('keeps identical rows as separate to-dos', () => {
    expect(importLines(['Title', 'Call', 'Call']).todos).toHaveLength(2);
  });

  test('names the columns that it does not read', () => {
    expect(importLines(['Title,Owner', 'Call,Me']).notices).toEqual(['Columns left out: Owner.']);
  });

  test('adds nothing when the same table returns in another spelling', () => {
    const account = new ImportAccount();
    account.importFile(LINES.join('\n'));
    const { items } = account.planFile(
      withDelimiter(';').join('\r\n').replace('2027-03-19', '19.03.2027'),
    );
    expect(items.map(({ outcome }) => outcome)).toEqual(['unchanged', 'unchanged']);
  });

  test('does not reopen a to-do that was completed after the first import', () => {
    const account = new ImportAccount();
    const { todos } = account.importFile('Title,Done\nCall,no');
    account.commit([
      updateRow('todos', todos[0].id, { done: true, done_at: '2027-01-08T13:00:00.000Z' }),
    ]);
    expect(account.importFile('Title,Done\nCall,no').todos).toMatchObject([{ done: true }]);
  });
});

describe('a Todoist export', () => {
  const HEADER = 'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE';

  test('joins a task with its description, comments and subtasks', () => {
    const { todos } = importLines([
      HEADER,
      'section,Garden,,,,',
      'task,Build a bed,Larch,1,1,2027-04-10',
      'note,Saw is at the shed,,,,',
      'task,Order soil,,4,2,',
    ]);
    expect(todos).toMatchObject([
      {
        title: 'Build a bed',
        priority: 'high',
        due_date: '2027-04-10',
        note: 'Larch\n\nSaw is at the shed',
        checklist: [{ title: 'Order soil', done: false }],
      },
    ]);
  });

  test('reads a repeat phrase', () => {
    expect(importLines([HEADER, 'task,Water,,4,1,every wednesday at 7pm']).todos).toMatchObject([
      { due_date: '2027-01-13', due_time: '19:00', rrule: 'FREQ=WEEKLY;BYDAY=WE' },
    ]);
  });

  test('reads a time without am or pm on the 24-hour clock', () => {
    const { todos } = importLines([HEADER, 'task,Run,,4,1,every weekday at 6:30']);
    expect(todos).toMatchObject([{ due_time: '06:30' }]);
  });

  test('keeps a phrase that it cannot read whole in the note', () => {
    const { todos } = importLines([HEADER, 'task,Run,,4,1,every 3 workdays at 9am']);
    expect(todos).toMatchObject([{ due_date: null, note: 'Date: every 3 workdays at 9am' }]);
  });

  test('keeps the date of a subtask in the note', () => {
    const { todos } = importLines([
      HEADER,
      'task,Build a bed,,4,1,',
      'task,Order soil,,4,2,2027-04-01',
    ]);
    expect(todos[0].note).toBe('Order soil\nDue 2027-04-01');
  });

  test('reads a duration in minutes', () => {
    const { todos } = importLines(['TYPE,CONTENT,DURATION,DURATION_UNIT', 'task,Run,40,minute']);
    expect(todos[0].duration_min).toBe(40);
  });

  test('reads an older file without DESCRIPTION', () => {
    expect(
      importLines(['TYPE,CONTENT,PRIORITY,INDENT,DATE', 'task,Water,2,1,']).todos,
    ).toMatchObject([{ title: 'Water', priority: 'medium', note: null }]);
  });
});

describe('a TickTick backup', () => {
  const COLUMNS = [
    'List Name',
    'Title',
    'Content',
    'Is Check list',
    'Due Date',
    'Reminder',
    'Repeat',
    'Priority',
    'Status',
    'Completed Time',
    'Timezone',
    'Is All Day',
    'taskId',
    'parentId',
  ];

  function importTasks(tasks, timeZone) {
    const rows = [
      COLUMNS,
      ...tasks.map((task) => COLUMNS.map((name) => ({ Title: '빨래', ...task })[name] ?? '')),
    ];
    const lines = rows.map((cells) => cells.map((cell) => `"${cell}"`).join());
    return importLines(['"Version: 7.1"', '"Status: \n0 Normal"', ...lines], { timeZone }).todos;
  }

  test.each([
    ['2027-05-04T15:00:00+0000', 'Asia/Tokyo'],
    ['2027-05-04 15:00:00', ''],
    ['2027-05-05T07:00:00+0000', ''],
  ])('keeps the all-day date of %s in the zone "%s"', (due, zone) => {
    const todos = importTasks(
      [{ 'Due Date': due, Timezone: zone, 'Is All Day': 'true' }],
      'America/Denver',
    );
    expect(todos).toMatchObject([{ due_date: '2027-05-05', due_time: null }]);
  });

  test.each([
    ['P0DT18H0M0S', '18:00', 0],
    ['-P0DT15H0M0S', '09:00', 1440],
  ])('keeps the reminder %s of an all-day task', (reminder, due_time, remind_min) => {
    const task = {
      'Due Date': '2027-05-04T15:00:00+0000',
      Timezone: 'Asia/Tokyo',
      'Is All Day': 'true',
      Reminder: reminder,
    };
    expect(importTasks([task])).toMatchObject([{ due_date: '2027-05-05', due_time, remind_min }]);
  });

  test('moves a timed repeat with its reminder into local time', () => {
    const task = {
      'Due Date': '2027-01-19T00:30:00+0000',
      Timezone: 'Asia/Tokyo',
      Repeat: 'RRULE:FREQ=WEEKLY;BYDAY=TU',
      Reminder: '-PT30M',
    };
    expect(importTasks([task], 'America/Denver')).toMatchObject([
      { due_date: '2027-01-18', due_time: '17:30', rrule: 'FREQ=WEEKLY;BYDAY=MO', remind_min: 30 },
    ]);
  });

  test('takes completion from Status alone', () => {
    const todos = importTasks([
      { Status: 0, 'Completed Time': '2026-11-01T03:00:00+0000' },
      { Status: 1 },
      { Status: 2 },
    ]);
    expect(todos.map(({ done }) => done)).toEqual([false, true, true]);
  });

  test('attaches a subtask that precedes its parent', () => {
    const todos = importTasks([
      { Title: 'Sort', taskId: 8, parentId: 7, Status: 1 },
      { taskId: 7 },
    ]);
    expect(todos).toMatchObject([{ title: '빨래', checklist: [{ title: 'Sort', done: true }] }]);
  });

  test('keeps tasks that are each other’s parent', () => {
    expect(
      importTasks([
        { taskId: 1, parentId: 2 },
        { taskId: 2, parentId: 1 },
      ]),
    ).toHaveLength(2);
  });

  test('reads checklist lines from Content', () => {
    expect(importTasks([{ 'Is Check list': 'Y', Content: '▫Wash\n▪Sort' }])).toMatchObject([
      {
        note: null,
        checklist: [
          { title: 'Wash', done: false },
          { title: 'Sort', done: true },
        ],
      },
    ]);
  });
});

describe('characters that stand in for ASCII', () => {
  const importTodo = (text) => new ImportAccount().importFile(text).todos[0];

  test('a full-width digit gives a Todoist priority', () => {
    expect(importTodo('TYPE,CONTENT,PRIORITY\ntask,Paint,１').priority).toBe('high');
  });

  test.each(['２０２７／０３／１９', '2027\u201103\u201119', '\u200E19/\u200E03/\u200E2027'])(
    'the date %j is read',
    (text) => {
      expect(importTodo(`Title,Due\nPaint,${text}`).due_date).toBe('2027-03-19');
    },
  );

  test('a title keeps them', () => {
    expect(importTodo('Ｔｉｔｌｅ\n第３章 – 下書き').title).toBe('第３章 – 下書き');
  });

  test('a Todoist priority that cannot be read goes into the note', () => {
    expect(importTodo('TYPE,CONTENT,PRIORITY\ntask,Paint,soon').note).toBe('Priority: soon');
  });
});

test('the two-digit year 99 is 1999', () => {
  const { todos } = new ImportAccount().importFile('Title,Due\nPaint,19/03/99');
  expect(todos[0].due_date).toBe('1999-03-19');
});
