import {
  buildStrokePath,
  countSignaturePoints,
  hasSignatureInk,
  MAX_SIGNATURE_POINTS,
  MAX_SIGNATURE_STROKES,
} from '@constancia/domain';
import type { Signature, SignatureStroke } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Typography } from '../../../components/Typography';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRecordActivity } from '../../../store/ActivityContext';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { createStrokeRecorder, SIGNATURE_CANVAS } from '../strokeRecorder';

const { width: CANVAS_WIDTH, height: CANVAS_HEIGHT } = SIGNATURE_CANVAS;
const BASELINE_INSET = 26;

interface SignaturePadProps {
  value: Signature | null;
  isRequired: boolean;
  onChange: (signature: Signature | null) => void;
  /** Lets the form turn scrolling off for the length of a stroke. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignaturePad({
  value,
  isRequired,
  onChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const recordActivity = useRecordActivity();
  const [activeStroke, setActiveStroke] = useState<SignatureStroke>([]);
  const [recorder] = useState(() => createStrokeRecorder(setActiveStroke));
  const finishedPath = value?.strokes.map(buildStrokePath).join('');
  const isSigned = value !== null && hasSignatureInk(value.strokes);

  const gesture = Gesture.Pan()
    .withTestId('signature-gesture')
    .runOnJS(true)
    // Activating on the first movement takes the touch before the scroll view can.
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => {
      onDrawingChange(true);
      recorder.addPoint(point);
    })
    .onUpdate(recorder.addPoint)
    .onFinalize(() => {
      const stroke = recorder.finishStroke();
      const strokes = [...(value?.strokes ?? []), stroke];
      const isWithinLimits =
        strokes.length <= MAX_SIGNATURE_STROKES &&
        countSignaturePoints(strokes) <= MAX_SIGNATURE_POINTS;
      if (stroke.length > 0 && isWithinLimits) onChange({ ...SIGNATURE_CANVAS, strokes });
      onDrawingChange(false);
      recordActivity();
    });

  return (
    <View style={styles.section}>
      <SectionLabel
        label={t(isRequired ? 'signature.requiredLabel' : 'signature.label')}
        action={
          value ? { label: t('common:actions.clear'), onPress: () => onChange(null) } : undefined
        }
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="signature-pad"
          accessible
          role="img"
          aria-label={t(isSigned ? 'signature.signedPad' : 'signature.emptyPad')}
          onLayout={({ nativeEvent }) => recorder.setPadWidth(nativeEvent.layout.width)}
          style={styles.pad}
        >
          {!isSigned && activeStroke.length === 0 && (
            <Typography variant="small" color="secondary" align="center" style={styles.inert}>
              {t(isRequired ? 'signature.requiredPlaceholder' : 'signature.placeholder')}
            </Typography>
          )}
          <View style={[StyleSheet.absoluteFill, styles.inert]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
              <Line
                x1={BASELINE_INSET}
                x2={CANVAS_WIDTH - BASELINE_INSET}
                y1={CANVAS_HEIGHT - BASELINE_INSET}
                y2={CANVAS_HEIGHT - BASELINE_INSET}
                stroke={colors.inputBorder}
                strokeDasharray="4 4"
              />
              <G
                fill="none"
                stroke={colors.signatureInk}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              >
                {finishedPath !== undefined && <Path d={finishedPath} />}
                {activeStroke.length > 0 && <Path d={buildStrokePath(activeStroke)} />}
              </G>
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  section: { gap: spacing.xs },
  pad: {
    aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  // A touch that starts on a child would be lost when that child unmounts mid-stroke.
  inert: { pointerEvents: 'none' },
}));
