import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { useHasRingInput } from '../../../store/ringInput';
import { createThemedStyles } from '../../../theme/theme';
import type { ScanNotice } from '../../../services/capture/scanNotices';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { ScanResultCard, useScanResultStyles } from './ScanResultCard';

interface RingStageProps {
  notice: ScanNotice | null;
  isContinuous: boolean;
}

export function RingStage({ notice, isContinuous }: RingStageProps): ReactElement {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  // Pairing cannot be detected, so its hint stays until the ring sends a code.
  const hasRingInput = useHasRingInput();
  const resultStyles = useScanResultStyles();
  const isShortScreen = useIsShortScreen();
  if (isContinuous && notice) {
    return (
      <View style={styles.stage}>
        <ScanResultCard notice={notice} variant={isShortScreen ? 'compact' : 'large'} />
      </View>
    );
  }
  return (
    <View style={styles.stage}>
      <View style={styles.introduction}>
        {!isContinuous && !isShortScreen && (
          <>
            <IconCircle icon="barcode-outline" />
            <Typography variant="title" align="center">
              {t('scan.ringTitle')}
            </Typography>
          </>
        )}
        <Typography variant="small" color="secondary" align="center">
          {t(hasRingInput ? 'scan.ringReady' : 'scan.ringPairing')}
        </Typography>
      </View>
      {notice ? (
        <ScanResultCard notice={notice} variant="large" />
      ) : (
        <Card style={resultStyles.large}>
          <Icon name="radio-outline" size={36} color="accent" />
          <Typography variant="heading" align="center">
            {t('scan.waiting')}
          </Typography>
        </Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.xs },
}));
