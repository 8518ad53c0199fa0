import { startTransition, useState, type ReactNode } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { strings } from '@/i18n/strings';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { TextInput } from './TextInput';

type SearchFieldProps = { label: string; shouldFocus?: boolean; onSearch(text: string): void };

/** During continuous typing, `onSearch` runs at most once in this interval. The first keystroke runs it at once. */
const THROTTLE_INTERVAL_MS = 150;

/** Holds its own text, so typing never waits for the results to render. */
export function SearchField({ label, shouldFocus, onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const scheduleSearch = useThrottledCallback(
    (value: string) => startTransition(() => onSearch(value)),
    THROTTLE_INTERVAL_MS,
  );

  function changeText(value: string): void {
    setText(value);
    scheduleSearch(value);
  }

  return (
    <Row
      gap="sm"
      paddingLeft="md"
      borderRadius="field"
      borderWidth={1}
      borderColor="accent"
      backgroundColor="card-background"
    >
      <Icon name="search-outline" size={18} color="secondary-color" />
      <TextInput
        label={label}
        role="searchbox"
        placeholder={label}
        value={text}
        onChangeText={changeText}
        autoFocus={shouldFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: MIN_TOUCH_SIZE }}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="outline-color"
          label={strings.common.clearSearch}
          hasFrame={false}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}
