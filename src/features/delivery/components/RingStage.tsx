import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { createThemedStyles } from '../../../theme/theme';
import type { ScanNotice } from '../scanNotices';
import { ScanResultCard, useScanResultStyles } from './ScanResultCard';

interface RingStageProps {
  notice: ScanNotice | null;
  /** Pairing cannot be detected, so its hint stays until the ring sends something. */
  hasRingInput: boolean;
  /** Omits the illustration, to leave room for the progress of continuous scanning. */
  compact: boolean;
}

export function RingStage({ notice, hasRingInput, compact }: RingStageProps): ReactElement {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const resultStyles = useScanResultStyles();
  return (
    <View style={styles.stage}>
      <View style={styles.introduction}>
        {!compact && (
          <>
            <IconCircle icon="barcode-outline" />
            <AppText variant="title" align="center">
              {t('scan.ringTitle')}
            </AppText>
          </>
        )}
        <AppText variant="small" color="secondary" align="center">
          {t(hasRingInput ? 'scan.ringReady' : 'scan.ringPairing')}
        </AppText>
      </View>
      {notice ? (
        <ScanResultCard notice={notice} variant="large" />
      ) : (
        <Card style={resultStyles.large}>
          <Icon name="radio-outline" size={36} color="accent" />
          <AppText variant="heading" align="center">
            {t('scan.waiting')}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.xs },
}));
