import { useState, type ReactElement } from 'react';
import { ChoiceSheet, type Choice } from '../../../components/ChoiceSheet';
import { PillButton } from '../../../components/PillButton';

// No zone or contractor has an empty id.
const ALL_VALUE = '';

interface ChoiceChipProps {
  title: string;
  /** The label of the option that selects no value. */
  allLabel: string;
  options: Choice<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A filter chip that opens a sheet with one optional choice. */
export function ChoiceChip({
  title,
  allLabel,
  options,
  value,
  onChange,
}: ChoiceChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <PillButton
        dropdown
        label={value === undefined ? title : label}
        accessibilityLabel={`${title}: ${label}`}
        selected={value !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        visible={isSheetOpen}
        title={title}
        options={[{ value: ALL_VALUE, label: allLabel }, ...options]}
        value={value ?? ALL_VALUE}
        onSelect={(selected) => onChange(selected === ALL_VALUE ? undefined : selected)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
