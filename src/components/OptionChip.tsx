import { useState, type ReactElement } from 'react';
import { PillButton } from './PillButton';
import { OptionSheet } from './OptionSheet';

interface OptionChipProps<Value extends string> {
  title: string;
  options: { value: Value; label: string }[];
  countByValue?: Record<string, number>;
  selectedValues: Value[];
  onApply: (values: Value[]) => void;
}

interface SelectionChipProps {
  title: string;
  selectedCount: number;
  onPress: () => void;
}

export function SelectionChip({ title, selectedCount, onPress }: SelectionChipProps): ReactElement {
  return (
    <PillButton
      dropdown
      label={selectedCount > 0 ? `${title} · ${selectedCount}` : title}
      selected={selectedCount > 0}
      onPress={onPress}
    />
  );
}

/** A filter chip and the multiple-selection sheet that it opens. */
export function OptionChip<Value extends string>(props: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectionChip
        title={props.title}
        selectedCount={props.selectedValues.length}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
