import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import type { ScanNotice } from '../../../services/capture/scanNotices';
import { useScanRun } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useScanNoticeContent } from '../hooks/useScanNoticeContent';
import { UndoButton } from './UndoButton';

interface ScanResultCardProps {
  notice: ScanNotice;
  /** `compact` fits below the camera's frame. */
  variant: 'compact' | 'large';
}

export function ScanResultCard({ notice, variant }: ScanResultCardProps): ReactElement {
  const styles = useScanResultStyles();
  const { tone, icon, title, message, action } = useScanNoticeContent()(notice);
  const entry = useScanRun(({ entries }) =>
    entries.filter(({ scan }) => scan.order.id === notice.order?.id).at(-1),
  );
  const isLarge = variant === 'large';
  const align = isLarge ? 'center' : undefined;
  return (
    <View style={isLarge ? styles.column : styles.row}>
      <Card testID="scan-result" tone={tone} style={styles[variant]}>
        <Icon name={icon} size={isLarge ? 36 : 24} color={tone} />
        <View role="alert" style={styles.text}>
          <Typography variant={isLarge ? 'heading' : 'button'} color={tone} align={align}>
            {title}
          </Typography>
          {message !== undefined && (
            <Typography
              variant={isLarge ? 'small' : 'footnote'}
              align={align}
              numberOfLines={entry && !isLarge ? 2 : undefined}
            >
              {message}
            </Typography>
          )}
          {action && <Button {...action} compact style={styles.action} />}
        </View>
      </Card>
      {entry && <UndoButton key={entry.scan.deliveryId} entry={entry} variant={variant} />}
    </View>
  );
}

export const useScanResultStyles = createThemedStyles(({ radii, spacing }) => ({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  compact: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  large: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 132,
    borderWidth: 2,
  },
  text: { flexShrink: 1, gap: 2, maxWidth: '100%' },
  action: { marginTop: spacing.xs },
}));
