import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScanFrame } from '../../../components/scanner/ScanFrame';
import { selectTheme, ThemeContext, useTheme } from '../../../theme/theme';
import { FEEDBACK_BY_NOTICE_TYPE, type ScanNotice } from '../scanNotices';
import { ScanResultCard } from './ScanResultCard';

const MAX_FRAME_SIZE = 264;
const MIN_FRAME_SIZE = 96;
const RESULT_AREA_HEIGHT = 80;

/** The frame over the camera preview, and the last result, which stays bright for use in sunlight. */
export function CameraStage({ notice }: { notice: ScanNotice | null }): ReactElement {
  const { tones } = useTheme();
  const [stageHeight, setStageHeight] = useState(MAX_FRAME_SIZE + RESULT_AREA_HEIGHT);
  const frameSize = Math.max(
    MIN_FRAME_SIZE,
    Math.min(MAX_FRAME_SIZE, stageHeight - RESULT_AREA_HEIGHT),
  );
  const isSuccess = notice !== null && FEEDBACK_BY_NOTICE_TYPE[notice.type] === 'success';
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
    >
      <View
        style={[styles.content, { height: Math.min(stageHeight, frameSize + RESULT_AREA_HEIGHT) }]}
      >
        <ScanFrame size={frameSize} color={isSuccess ? tones.success.text : undefined} />
        {notice && (
          <View style={styles.result}>
            <ThemeContext value={selectTheme('light', 'courier')}>
              <ScanResultCard notice={notice} variant="compact" />
            </ThemeContext>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_FRAME_SIZE },
  // Out of the flow, so that the frame takes the height that is left and never adds to it.
  content: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  result: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
