import type { ScreenProps } from '../../../ui';

import { QueryList, Screen } from '../../../ui';
import { StrategyRow } from '../StrategyRow';
import { EmptyLibrary } from './EmptyLibrary';
import { useLibrary } from './queries';

export function LibraryCategoryScreen({ navigation, route }: ScreenProps<'LibraryCategory'>) {
  const query = useLibrary();
  const category = query.data?.find(({ id }) => id === route.params.categoryId);
  return (
    <Screen title={category?.name ?? 'Strategy Library'} layout="fixed">
      <QueryList
        query={query}
        items={category?.templates}
        keyExtractor={({ id }) => id}
        renderItem={({ item: template }) => (
          <StrategyRow
            strategy={template}
            name={template.name}
            summary={template.summary}
            onPress={() => navigation.navigate('TemplateDetail', { templateId: template.id })}
          />
        )}
        ListEmptyComponent={<EmptyLibrary />}
      />
    </Screen>
  );
}
