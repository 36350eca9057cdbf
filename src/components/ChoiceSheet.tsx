import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './Sheet';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value extends string> extends SheetControlProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A list of radio options that closes on selection. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const iconColor = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={[option.label, option.description].filter(Boolean).join(', ')}
              aria-checked={isSelected}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} size={22} color={iconColor} />}
              <View style={styles.text}>
                <Typography weight="semibold" color={isSelected ? 'accent' : 'text'}>
                  {option.label}
                </Typography>
                {option.description !== undefined && (
                  <Typography variant="footnote" color="secondary">
                    {option.description}
                  </Typography>
                )}
              </View>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={iconColor}
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  options: { gap: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  text: { flex: 1 },
}));
