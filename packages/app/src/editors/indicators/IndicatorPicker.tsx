import type { Catalogue, Indicator } from './catalogue';
import type { Operand } from './operands';

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Badge, Button, ChipGroup, Column, EmptyState, ListRow, Row, SearchField, SPACING, Text } from '../../ui';
import { findIndicator, searchIndicators } from './catalogue';
import { createOperand } from './operands';

const POPULAR_CATEGORY = 'Popular';

export interface Suggestion {
  title: string;
  operand: Operand;
}

export interface IndicatorPickerProps {
  catalogue: Catalogue;
  isSelectable?: (indicator: Indicator) => boolean;
  /** Ready-made operands, listed above the popular indicators. */
  suggestions?: Suggestion[];
  onSelect: (operand: Operand) => void;
  onCancel?: () => void;
}

export function IndicatorPicker({
  catalogue,
  isSelectable = () => true,
  suggestions = [],
  onSelect,
  onCancel,
}: IndicatorPickerProps) {
  const [searchText, setSearchText] = useState('');
  const [categoryName, setCategoryName] = useState(POPULAR_CATEGORY);

  const popularIndicators = catalogue.popular_keys.flatMap((key) => findIndicator(catalogue, key) ?? []);
  const categories = [{ name: POPULAR_CATEGORY, indicators: popularIndicators }, ...catalogue.categories].filter(
    (category) => category.indicators.some(isSelectable),
  );
  const isSearching = searchText.trim() !== '';
  const indicators = isSearching
    ? searchIndicators(catalogue, searchText)
    : (categories.find((category) => category.name === categoryName)?.indicators ?? []);
  const visibleSuggestions = !isSearching && categoryName === POPULAR_CATEGORY ? suggestions : [];

  return (
    <>
      <Row style={styles.searchBar}>
        <Column isFlexible>
          <SearchField label="Search indicators" value={searchText} onChange={setSearchText} />
        </Column>
        {onCancel && <Button label="Cancel" variant="text" onPress={onCancel} />}
      </Row>
      {!isSearching && (
        <ChipGroup
          label="Category"
          options={categories.map(({ name }) => ({ value: name, label: name }))}
          value={categoryName}
          onChange={setCategoryName}
        />
      )}
      <FlatList
        key={isSearching ? searchText : categoryName}
        data={indicators.filter(isSelectable)}
        renderItem={({ item }) => <IndicatorRow indicator={item} onPress={() => onSelect(createOperand(item))} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            {visibleSuggestions.map(({ title, operand }) => (
              <ListRow
                key={title}
                title={title}
                accessibilityLabel={title}
                trailing={<Badge label="Suggested" color="accent" />}
                onPress={() => onSelect(operand)}
              />
            ))}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title="No indicator found"
            message="Try a shorter name, or clear the search to browse by category."
          />
        }
      />
    </>
  );
}

interface IndicatorRowProps {
  indicator: Indicator;
  onPress: () => void;
}

function IndicatorRow({ indicator: { short_name: shortName, name, description }, onPress }: IndicatorRowProps) {
  const isAbbreviated = !name.includes(shortName);
  const title = (
    <Text variant="strong">
      {isAbbreviated ? shortName : name}
      {isAbbreviated && <Text variant="caption" color="text">{`  ${name}`}</Text>}
    </Text>
  );
  return <ListRow title={title} subtitle={description} accessibilityLabel={name} onPress={onPress} />;
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
