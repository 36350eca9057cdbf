import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import type { FeedbackKind } from '../../../platform/device';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';
import { FEEDBACK_BY_NOTICE_TYPE, useScanNoticeText, type ScanNotice } from '../scanNotices';

const NOTICE_APPEARANCES: Record<FeedbackKind, { tone: ToneName; icon: IconName }> = {
  success: { tone: 'success', icon: 'checkmark-circle' },
  duplicate: { tone: 'info', icon: 'checkmark-done-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'danger', icon: 'close-circle' },
};

interface ScanResultCardProps {
  notice: ScanNotice;
  /** `compact` fits over the camera preview. */
  variant: 'compact' | 'large';
}

export function ScanResultCard({ notice, variant }: ScanResultCardProps): ReactElement {
  const styles = useScanResultStyles();
  const { tone, icon } = NOTICE_APPEARANCES[FEEDBACK_BY_NOTICE_TYPE[notice.type]];
  const { title, message } = useScanNoticeText()(notice);
  const isLarge = variant === 'large';
  const align = isLarge ? 'center' : undefined;
  return (
    <Card testID="scan-result" tone={tone} style={styles[variant]}>
      <Icon name={icon} size={isLarge ? 36 : 24} color={tone} />
      <View role="alert" style={styles.text}>
        <Typography variant={isLarge ? 'heading' : 'button'} color={tone} align={align}>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant={isLarge ? 'small' : 'footnote'} align={align}>
            {message}
          </Typography>
        )}
      </View>
    </Card>
  );
}

export const useScanResultStyles = createThemedStyles(({ radii, spacing }) => ({
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingVertical: 10,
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
}));
