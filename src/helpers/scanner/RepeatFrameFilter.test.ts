import { REPEAT_WINDOW_MS, RepeatFrameFilter } from './RepeatFrameFilter';

test('a code that stays in view is a repeat beyond the window', () => {
  const filter = new RepeatFrameFilter();

  filter.recordFrame('A', 0);
  filter.recordFrame('A', REPEAT_WINDOW_MS - 1);

  expect(filter.isRepeat('A', REPEAT_WINDOW_MS + 1)).toBe(true);
});

test('a code counts again after the window out of view', () => {
  const filter = new RepeatFrameFilter();

  filter.recordFrame('A', 0);

  expect(filter.isRepeat('A', REPEAT_WINDOW_MS)).toBe(false);
});

test('a second code in view does not reset the first', () => {
  const filter = new RepeatFrameFilter();

  filter.recordFrame('A', 0);
  filter.recordFrame('B', 10);

  expect(filter.isRepeat('A', 20)).toBe(true);
});
