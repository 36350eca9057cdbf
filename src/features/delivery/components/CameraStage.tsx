import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScanFrame } from '../../../components/scanner/ScanFrame';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { SOUND_BY_NOTICE_TYPE, type ScanNotice } from '../../../services/capture/scanNotices';
import { createThemedStyles, selectTheme, ThemeContext, useTheme } from '../../../theme/theme';
import { ScanResultCard } from './ScanResultCard';

const MAX_FRAME_SIZE = 264;
const MIN_FRAME_SIZE = 88;
const MIN_RESULT_HEIGHT = 64;

/** The frame takes the height that the result leaves. The result stays bright, for sunlight. */
export function CameraStage({ notice }: { notice: ScanNotice | null }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const [areaSize, handleLayout] = useLayoutSize();
  const isSuccess = notice !== null && SOUND_BY_NOTICE_TYPE[notice.type] === 'success';
  return (
    <>
      <View style={styles.frameArea} onLayout={handleLayout}>
        {areaSize && (
          <View testID="scan-frame" style={styles.frame}>
            <ScanFrame
              size={Math.min(MAX_FRAME_SIZE, areaSize.height)}
              color={isSuccess ? tones.success.text : undefined}
            />
          </View>
        )}
      </View>
      <View style={styles.result}>
        {notice && (
          <ThemeContext value={selectTheme('light', 'courier')}>
            <ScanResultCard notice={notice} variant="compact" />
          </ThemeContext>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  frameArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_FRAME_SIZE,
  },
  // Out of the flow, so that the frame never adds to the height from which it is sized.
  frame: { position: 'absolute' },
  result: { justifyContent: 'center', minHeight: MIN_RESULT_HEIGHT },
}));
