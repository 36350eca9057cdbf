import { useState } from 'react';
import type { ReactElement } from 'react';
import { PillButton } from './PillButton';
import { ChipGroup } from './ChipGroup';
import { FilterSheetActions } from './FilterSheetActions';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './Sheet';

interface OptionFormProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  countByValue?: Record<string, number>;
  selectedValues: readonly Value[];
  onApply: (values: Value[]) => void;
}

function OptionForm<Value extends string>({
  options,
  countByValue,
  selectedValues,
  onApply,
}: OptionFormProps<Value>): ReactElement {
  const [draftValues, setDraftValues] = useState([...selectedValues]);
  return (
    <>
      <ChipGroup>
        {options.map(({ value, label }) => {
          const isSelected = draftValues.includes(value);
          return (
            <PillButton
              key={value}
              role="checkbox"
              label={label}
              count={countByValue && (countByValue[value] ?? 0)}
              icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              selected={isSelected}
              onPress={() =>
                setDraftValues(
                  isSelected
                    ? draftValues.filter((other) => other !== value)
                    : [...draftValues, value],
                )
              }
            />
          );
        })}
      </ChipGroup>
      <FilterSheetActions onClear={() => onApply([])} onApply={() => onApply(draftValues)} />
    </>
  );
}

/** A multiple selection. Apply and Clear report it and close; dismissing discards it. */
export function OptionSheet<Value extends string>({
  visible,
  title,
  onClose,
  onApply,
  ...formProps
}: OptionFormProps<Value> & SheetControlProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <OptionForm
        {...formProps}
        onApply={(values) => {
          onClose();
          onApply(values);
        }}
      />
    </Sheet>
  );
}
