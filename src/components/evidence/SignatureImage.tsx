import { buildStrokePath } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useEvidenceFile } from '../../hooks/useEvidenceFile';
import { useUserSession } from '../../store/UserSessionProvider';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Touchable } from '../Touchable';
import { EvidencePlaceholder } from './EvidencePlaceholder';

export function SignatureImage({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { evidence } = useUserSession();
  const { colors } = useTheme();
  const styles = useStyles();
  const { data: signature, error, refetch } = useEvidenceFile(path, evidence.readSignature);

  if (!signature) {
    return (
      <Touchable disabled={!error} onPress={() => refetch()} style={styles.frame}>
        <EvidencePlaceholder error={error} />
      </Touchable>
    );
  }
  return (
    <View accessible role="img" aria-label={t('evidence.signature')} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${signature.width} ${signature.height}`}>
        <Path
          d={signature.strokes.map(buildStrokePath).join('')}
          fill="none"
          stroke={colors.signatureInk}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    height: 120,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
