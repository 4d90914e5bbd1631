import { convertHtmlToText } from './htmlText';

test.each([
  ['inline tags and entities', 'Wear <i>old</i> shoes &amp; a hat', 'Wear old shoes & a hat'],
  ['line breaks', 'Clay<br>Glaze<br/>\nKiln<br><br>Tea', 'Clay\nGlaze\nKiln\n\nTea'],
  ['paragraphs', '<p>Clay</p>\n<p>Glaze</p>', 'Clay\nGlaze'],
  ['lists', 'Bring<ul><li>Clay</li><li>Glaze</li></ul>', 'Bring\n- Clay\n- Glaze'],
  [
    'a link',
    '<a href="https://example.com/?a=1&amp;b=2">Map</a>',
    'Map (https://example.com/?a=1&b=2)',
  ],
  [
    'a link that shows its address',
    '<a href="https://example.com/">example.com</a>',
    'example.com',
  ],
  [
    'an address in angle brackets',
    'Ask <kiln@example.com><br>today',
    'Ask <kiln@example.com>\ntoday',
  ],
  [
    'a whole document',
    '<html><style>p{color:red}</style><body>Wet\n  clay</body></html>',
    'Wet clay',
  ],
])('converts %s', (_, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});

test.each(['Ask <kiln@example.com>', 'if a < b and c > d', '  R&D &amp; <3\n', 'Dear <name>,'])(
  'returns the plain text %j unchanged',
  (text) => {
    expect(convertHtmlToText(text)).toBe(text);
  },
);
