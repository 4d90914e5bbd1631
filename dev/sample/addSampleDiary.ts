import type { AccountBuilder } from './AccountBuilder';

const HISTORY_DAYS = 400;
const WRITING_PROBABILITY = 0.6;

const OPENINGS = [
  {
    mood: 5,
    text: 'Mist over the water and nobody else on the towpath. I could have run all morning.',
  },
  { mood: 5, text: 'Ordered a whole meal in Portuguese and understood the answer.' },
  { mood: 4, text: 'Up before the alarm. Ten quiet minutes, then coffee by the window.' },
  { mood: 4, text: 'Work went smoothly for once, and I left while it was still light.' },
  { mood: 4, text: 'A long call home. We laughed about the camping trip again.' },
  { mood: 3, text: 'An ordinary day. Did the small things and let the rest wait.' },
  { mood: 3, text: 'Rain from morning to night. Soup, laundry and two chapters.' },
  { mood: 2, text: 'Slept badly and felt it all day. Walked instead of running.' },
  { mood: 1, text: 'A sore throat and a missed train. Went to bed at nine.' },
];

const CLOSINGS = [
  'Tomorrow I want to start with the hardest thing.',
  'The bakery on the corner has the cardamom buns again.',
  'Note to self: stretching really does help.',
  'Looked at flats online for far too long.',
  'Phone in the kitchen overnight, book by the bed.',
];

export function addSampleDiary(builder: AccountBuilder): void {
  const { random } = builder;
  for (let offset = -HISTORY_DAYS; offset < 0; offset += 1) {
    if (!random.nextBoolean(WRITING_PROBABILITY)) continue;
    const { mood, text } = random.pickItem(OPENINGS);
    const body = `${text}\n\n${random.pickItem(CLOSINGS)}`;
    builder.addDiaryEntry({ date: builder.getDate(offset), mood, body });
  }
}
