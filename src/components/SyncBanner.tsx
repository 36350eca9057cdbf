import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useToneStyles } from '../theme/colorStyles';
import { Icon } from './Icon';
import { useNoticeStyles } from './Notice';
import { Touchable } from './Touchable';
import { CompactTextScope, Typography } from './Typography';
import type { SyncSummary } from './useSyncSummary';
import { useSyncSummary } from './useSyncSummary';

// An upload that finishes sooner would only shift the list under the user's thumb.
const UPLOAD_DISPLAY_DELAY_MS = 1500;

function useBannerVisibility(state: SyncSummary['state']): boolean {
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = state === 'uploading' ? wasVisible : state !== 'upToDate';
  if (isVisible !== wasVisible) setWasVisible(isVisible);

  useEffect(() => {
    if (state !== 'uploading') return;
    const timeoutId = setTimeout(() => setWasVisible(true), UPLOAD_DISPLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [state]);
  return isVisible;
}

/** Shows what is waiting to upload, and opens the sync queue. Absent while all is up to date. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useNoticeStyles();
  const navigation = useNavigation();
  const { state, tone, icon, title, detail } = useSyncSummary();
  const { fill, border } = useToneStyles()[tone];
  if (!useBannerVisibility(state)) return null;

  return (
    <Touchable
      testID="sync-banner"
      onPress={() => navigation.navigate('SyncQueue')}
      style={[styles.notice, fill, border, style]}
    >
      <Icon name={icon} color={tone} />
      <CompactTextScope>
        <Typography variant="footnote" color={tone} style={styles.text}>
          <Typography variant="label" weight="bold" color={tone}>
            {title}
          </Typography>
          {detail !== undefined && ` · ${detail}`}
        </Typography>
        <Typography variant="label" weight="bold" color={tone}>
          {t('actions.details')}
        </Typography>
      </CompactTextScope>
    </Touchable>
  );
}
