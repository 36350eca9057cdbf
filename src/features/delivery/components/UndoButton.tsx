import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { RunEntry } from '../../../services/capture/scanRun';
import { createThemedStyles } from '../../../theme/theme';
import { useUndo } from '../hooks/useUndo';

const MIN_HEIGHT = 64;

interface UndoButtonProps {
  entry: RunEntry;
  variant: 'compact' | 'large';
}

export function UndoButton({ entry, variant }: UndoButtonProps): ReactElement | null {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const undo = useUndo(entry);
  const isLarge = variant === 'large';
  // The placeholder keeps the result card from moving when the period ends.
  if (!undo) return isLarge ? <View style={styles.placeholder} /> : null;
  return (
    <Touchable
      testID="undo-scan"
      aria-label={t('run.undo')}
      consumesDoubleTap
      onPress={() => undo.undoScan()}
      style={[styles.button, styles[variant]]}
    >
      <View style={styles.symbol}>
        <Icon name="arrow-undo" size={22} color="danger" />
        {undo.remainingSeconds !== null && (
          <Typography variant="label" color="secondary" style={styles.seconds}>
            {t('run.seconds', { seconds: undo.remainingSeconds })}
          </Typography>
        )}
      </View>
      <Typography variant={isLarge ? 'heading' : 'button'} color="danger">
        {t('run.undo')}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  placeholder: { minHeight: MIN_HEIGHT },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: tones.danger.text,
    backgroundColor: colors.card,
  },
  compact: { minWidth: 88 },
  large: { flexDirection: 'row-reverse', gap: spacing.xs },
  symbol: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  seconds: { fontVariant: ['tabular-nums'] },
}));
