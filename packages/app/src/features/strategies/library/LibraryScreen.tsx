import type { ScreenProps } from '../../../ui';

import { Column, formatCount, ListRow, QueryList, Screen, Text } from '../../../ui';
import { CategorySketch } from './CategorySketch';
import { EmptyLibrary } from './EmptyLibrary';
import { useLibrary } from './queries';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const query = useLibrary();
  return (
    <Screen title="Strategy Library" layout="fixed">
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: category }) => (
          <ListRow
            leading={<CategorySketch categoryId={category.id} />}
            title={category.name}
            hasChevron
            onPress={() => navigation.navigate('LibraryCategory', { categoryId: category.id })}
          >
            <Text variant="caption" color="text">
              {category.description}
            </Text>
            <Text variant="caption">{formatCount(category.templates.length, 'strategy', 'strategies')}</Text>
          </ListRow>
        )}
        ListEmptyComponent={<EmptyLibrary />}
        ListFooterComponent={
          <Column isPadded>
            <Text variant="caption">
              Free to use and change. These are examples to learn from, not advice: any of them can lose money.
            </Text>
          </Column>
        }
      />
    </Screen>
  );
}
