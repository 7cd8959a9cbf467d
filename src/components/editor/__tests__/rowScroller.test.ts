import { createRowScroller } from '../rowScroller';

const viewAt = (box) => ({ measureInWindow: (report) => report(0, box.top, 390, box.height) });
const measurements = () => new Promise((resolve) => setTimeout(resolve));

function setUp(row, viewport) {
  const scroller = createRowScroller();
  const scrollTo = jest.fn();
  scroller.attachList({ viewport: viewAt(viewport), scrollTo });
  scroller.attachRow('row', { card: viewAt(row), wordInput: null });
  scroller.trackOffset(1000);
  return { scroller, scrollTo };
}

test('the focused row is lifted above the keyboard when that opens, until it loses focus', async () => {
  const viewport = { top: 100, height: 600 };
  const { scroller, scrollTo } = setUp({ top: 500, height: 150 }, viewport);
  const blur = scroller.follow('row', 'top');
  await measurements();
  expect(scrollTo).not.toHaveBeenCalled();

  viewport.height = 300;
  scroller.showFollowed();
  blur();
  scroller.showFollowed();
  await measurements();
  expect(scrollTo.mock.calls).toEqual([[1258]]);
});

test.each([
  ['top', 1092],
  ['bottom', 1308],
])('a row taller than the room left shows its %s', async (edge, offset) => {
  const { scroller, scrollTo } = setUp({ top: 200, height: 400 }, { top: 100, height: 200 });
  await scroller.show('row', edge);
  expect(scrollTo).toHaveBeenCalledWith(offset);
});
