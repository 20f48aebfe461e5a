import { useInfiniteQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { QueryList, Text } from '..';
import { pressButton, renderComponent } from '../../../dev/testing';
import { CURSOR_PAGINATION, flattenPages } from '../../api';

const fetchPage = jest.fn<Promise<{ results: string[]; next_cursor: string | null }>, [string | undefined]>();

function SymbolList() {
  const query = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['symbols'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
  });
  return (
    <QueryList
      query={query}
      items={flattenPages(query.data)}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListEmptyComponent={<Text>No symbols</Text>}
    />
  );
}

beforeEach(() => fetchPage.mockReset());

test('a failed load offers a retry instead of the empty state', async () => {
  fetchPage.mockRejectedValueOnce(new Error()).mockResolvedValue({ results: [], next_cursor: null });
  await renderComponent(<SymbolList />);
  await screen.findByText('Could not load this');
  expect(screen.queryByText('No symbols')).toBeNull();

  await pressButton('Retry');

  expect(await screen.findByText('No symbols')).toBeVisible();
});

test("a programming error's message is not shown to the user", async () => {
  fetchPage.mockRejectedValue(new TypeError('undefined is not a function'));

  await renderComponent(<SymbolList />);

  expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
});

test("the next page is requested with the previous page's cursor", async () => {
  fetchPage
    .mockResolvedValueOnce({ results: ['INFY'], next_cursor: 'cursor-2' })
    .mockResolvedValueOnce({ results: ['SBIN'], next_cursor: null });
  await renderComponent(<SymbolList />);

  await pressButton('Load more');

  expect(await screen.findByText('SBIN')).toBeVisible();
  expect(fetchPage).toHaveBeenLastCalledWith('cursor-2');
});
