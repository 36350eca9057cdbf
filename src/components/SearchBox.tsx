import { MAX_SEARCH_LENGTH } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { ThemedTextInput } from './ThemedTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SearchBox({ style, onChangeText, ...inputProps }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasText = inputProps.value !== '';
  return (
    <View style={[styles.field, style]}>
      <ThemedTextInput
        {...inputProps}
        onChangeText={onChangeText}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, hasText && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" size={18} color="secondary" />
      </View>
      {hasText && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, typography }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: 38,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    fontSize: typography.button.fontSize,
  },
  clearableInput: { paddingRight: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.sm, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
