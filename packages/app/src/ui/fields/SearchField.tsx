import type { InputProps } from './Input';

import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';
import { useInputStyles } from './inputStyles';

const MAX_SEARCH_LENGTH = 40;

export function SearchField(props: Omit<InputProps, 'prefix' | 'suffix' | 'isInvalid'>) {
  const styles = useInputStyles();
  const clearButton = (
    <View style={styles.trailingButton}>
      <IconButton icon={faCircleXmark} label="Clear" color="textMuted" onPress={() => props.onChange('')} />
    </View>
  );
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      prefix={<Icon icon={faMagnifyingGlass} size={14} />}
      suffix={props.value ? clearButton : null}
      {...props}
    />
  );
}
