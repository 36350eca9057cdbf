import { useState } from 'react';
import type { ReactElement } from 'react';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import type { Choice } from '../../../components/ChoiceSheet';
import type { IconName } from '../../../components/Icon';
import { SettingsRow } from './SettingsRow';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  label,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = choiceProps.options.find(({ value }) => value === choiceProps.value);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        {...choiceProps}
        title={label}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
