import { startTransition, useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

interface OptionChipProps<Value extends string> {
  title: string;
  options: { value: Value; label: string }[];
  countByValue?: Record<string, number>;
  selectedValues: Value[];
  onApply: (values: Value[]) => void;
}

/** A filter chip and the multiple-selection sheet that it opens. */
export function OptionChip<Value extends string>({
  options,
  countByValue,
  ...sheetProps
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedCount = sheetProps.selectedValues.length;
  return (
    <>
      <Chip
        dropdown
        label={selectedCount > 0 ? `${sheetProps.title} · ${selectedCount}` : sheetProps.title}
        selected={selectedCount > 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        visible={isOpen}
        options={options.map((option) => ({
          ...option,
          count: countByValue && (countByValue[option.value] ?? 0),
        }))}
        // The filtered list paints without waiting for the sheet to render its closing.
        onClose={() => startTransition(() => setIsOpen(false))}
      />
    </>
  );
}
