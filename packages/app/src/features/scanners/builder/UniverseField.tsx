import type { Schemas } from '../../../api';

import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionRow,
  Button,
  Column,
  formatCount,
  Icon,
  IconButton,
  PressableField,
  QueryList,
  Row,
  SectionLabel,
  Sheet,
  Text,
} from '../../../ui';
import { useUniverseOptions } from '../lists/queries';

type Universe = Schemas['Universe'];
type UniverseOption = Schemas['UniverseOption'];

const CATEGORY_LABELS: Record<UniverseOption['category'], string> = {
  saved_list: 'My lists',
  index: 'Indices',
  futures: 'Futures',
  sector: 'Sectors',
};

interface UniverseFieldProps {
  value: Universe | undefined;
  onChange: (universe: Universe) => void;
  error: string | undefined;
}

export function UniverseField({ value: universe, onChange, error }: UniverseFieldProps) {
  const navigation = useNavigation();
  const query = useUniverseOptions();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = query.data?.find(({ kind, value }) => kind === universe?.kind && value === universe.value);

  function selectOption({ kind, value }: UniverseOption) {
    setIsOpen(false);
    onChange({ kind, value });
  }

  function openList(listId?: string) {
    setIsOpen(false);
    navigation.navigate('SavedList', { listId });
  }

  return (
    <PressableField
      label="Scan in"
      text={selectedOption && `${selectedOption.name} · ${formatCount(selectedOption.member_count, 'instrument')}`}
      placeholder="Choose a sector or basket"
      error={error}
      onPress={() => setIsOpen(true)}
    >
      <Sheet
        isVisible={isOpen}
        isFullHeight
        layout="fixed"
        title="Choose a sector or basket"
        footer={<Button variant="secondary" icon={faPlus} label="New list" onPress={() => openList()} />}
        onClose={() => setIsOpen(false)}
      >
        <QueryList
          query={query}
          items={query.data}
          keyExtractor={({ kind, value }) => `${kind}:${value}`}
          renderItem={({ item, index }) => (
            <>
              {item.category !== query.data?.[index - 1]?.category && (
                <SectionLabel>{CATEGORY_LABELS[item.category]}</SectionLabel>
              )}
              <OptionRow
                option={item}
                isSelected={item === selectedOption}
                onSelect={() => selectOption(item)}
                onEdit={item.category === 'saved_list' ? () => openList(item.value) : undefined}
              />
            </>
          )}
        />
      </Sheet>
    </PressableField>
  );
}

interface OptionRowProps {
  option: UniverseOption;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: (() => void) | undefined;
}

function OptionRow({ option, isSelected, onSelect, onEdit }: OptionRowProps) {
  return (
    <ActionRow
      onPress={onSelect}
      action={onEdit && <IconButton icon={faPen} label={`Edit ${option.name}`} onPress={onEdit} />}
    >
      <Row>
        <Column isFlexible>
          <Text variant="strong" color={isSelected ? 'accent' : undefined}>
            {option.name}
          </Text>
        </Column>
        {isSelected && <Icon icon={faCheck} color="accent" />}
        <Text variant="caption">{formatCount(option.member_count, 'instrument')}</Text>
      </Row>
    </ActionRow>
  );
}
