import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Button } from './Button';

export function FilterSheetActions({
  onClear,
  onApply,
}: {
  onClear: () => void;
  onApply: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Button
        label={t('actions.clear')}
        variant="outlined"
        onPress={onClear}
        style={styles.button}
      />
      <Button label={t('actions.apply')} onPress={onApply} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.xs },
}));
