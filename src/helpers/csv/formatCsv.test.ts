import { formatCsv } from './formatCsv';
import { parseCsv } from '../../../test/parseCsv';

const formatNotes = (...notes: string[]) => formatCsv(notes, [{ header: 'Note', getValue: (note) => note }]);

test('starts with a byte order mark and the header row', () => {
  expect(formatNotes('Call back')).toBe('\ufeffNote\r\nCall back');
});

test.each(['Zoë Nguyễn', '王伟', 'Chairs, "the blue ones"\nand a light'])('round-trips %j', (text) => {
  expect(parseCsv(formatNotes(text))).toEqual([{ Note: text }]);
});

test.each(['=1+1', '+2 chairs', '- call Monday', '@booth', '- chairs\n- lights', ' =1+1', '\t=1+1', '＝1+1'])(
  'escapes the formula %j',
  (text) => {
    expect(parseCsv(formatNotes(text))).toEqual([{ Note: `'${text}` }]);
  },
);

test('leaves a sign inside a cell unchanged', () => {
  expect(parseCsv(formatNotes('jo@example.com\n=1+1'))).toEqual([{ Note: 'jo@example.com\n=1+1' }]);
});

test('writes a number unquoted and null as an empty cell', () => {
  const csv = formatCsv(
    [{ hours: 1.5, category: null }],
    [
      { header: 'Hours', getValue: ({ hours }) => hours },
      { header: 'Category', getValue: ({ category }) => category },
    ],
  );

  expect(csv).toBe('\ufeffHours,Category\r\n1.5,');
});
