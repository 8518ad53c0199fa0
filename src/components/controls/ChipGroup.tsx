import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import { Row } from '../layout';
import { ChipButton } from './ChipButton';

export type ChipOption<Value> = { label: string; value: Value; icon?: IconName; isLabelHidden?: boolean };

type ChipGroupProps<Value> = {
  name: string;
  options: ChipOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** A radio group of chips. Values are compared by deep equality. */
export function ChipGroup<Value>({ name, options, selectedValue, onSelect }: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={name} flexWrap="wrap" columnGap="sm">
      {options.map(({ value, ...chip }, index) => (
        <ChipButton
          key={index}
          {...chip}
          role="radio"
          isSelected={isEqual(value, selectedValue)}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
