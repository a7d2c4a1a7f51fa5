import { renderLabelSheet } from '../../src/domain/labelSheet';

const ITEMS = Array.from({ length: 31 }, (_, index) => ({ name: 'Pack', code: `rcm:${index}` }));

test('starts a second page with the 31st label', async () => {
  const htmlPromise = renderLabelSheet(ITEMS);

  await jest.advanceTimersByTimeAsync(1);

  const pages = (await htmlPromise).split('<section>').slice(1);
  expect(pages.map((page) => page.match(/<figure>/g).length)).toEqual([30, 1]);
});

test('stops at the next page when the signal aborts', async () => {
  const abortController = new AbortController();
  const htmlPromise = renderLabelSheet(ITEMS, abortController.signal);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(1);

  expect(await htmlPromise).toBeNull();
});
