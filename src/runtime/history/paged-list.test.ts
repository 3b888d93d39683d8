import { createPagedList } from './paged-list';

const buildRows = (prefix, rowCount) =>
  Array.from({ length: rowCount }, (_, index) => ({ id: `${prefix}${index}` }));

async function loadList(rowCount = 10_000) {
  const rows = buildRows('old', rowCount);
  const getPage = jest.fn(async ({ searchText, limit, cursor }) => {
    const matches = rows.filter(({ id }) => id.includes(searchText));
    const items = matches.slice(matches.indexOf(cursor) + 1).slice(0, limit);
    return { items, nextCursor: items[limit - 1] ?? null };
  });
  const list = createPagedList(getPage);
  await list.reloadItems('');
  return { ...list, rows, getPage, getItems: () => list.state.getState().items };
}

it('loads only one page at first', async () => {
  expect((await loadList()).getItems()).toHaveLength(30);
});

it('appends the next page without a duplicate after a row was added', async () => {
  const list = await loadList();
  list.rows.unshift({ id: 'new' });

  await list.loadNextPage();

  expect(list.getItems()).toEqual(buildRows('old', 60));
});

it('reads nothing after the last page', async () => {
  const list = await loadList(10);

  await list.loadNextPage();

  expect(list.getPage).toHaveBeenCalledTimes(1);
});

it('keeps the later pages when the first is refreshed', async () => {
  const list = await loadList();
  await list.loadNextPage();
  list.rows.unshift({ id: 'new' });

  await list.refreshFirstPage();

  expect(list.getItems()).toEqual(list.rows.slice(0, 61));
});

it('leaves no gap when more than a page of rows was added', async () => {
  const list = await loadList();
  list.rows.unshift(...buildRows('new', 40));

  await list.refreshFirstPage();

  expect(list.getItems()).toEqual(buildRows('new', 30));
});

it('drops a deleted row from a later page on a reload', async () => {
  const list = await loadList(40);
  await list.loadNextPage();
  list.rows.pop();

  await list.reloadItems('');

  expect(list.getItems()).toEqual(buildRows('old', 39));
});

it('skips a search that the user has typed past', async () => {
  const list = await loadList();

  await Promise.all(['9', '99', '9999'].map(list.reloadItems));

  expect(list.getPage.mock.calls.map(([query]) => query.searchText)).toEqual(['', '9999']);
});

it('keeps the loaded items when a page fails', async () => {
  const list = await loadList();
  list.getPage.mockRejectedValueOnce(new Error('disk I/O error'));

  await list.loadNextPage();

  expect(list.state.getState()).toMatchObject({ status: 'failed', items: buildRows('old', 30) });
});
