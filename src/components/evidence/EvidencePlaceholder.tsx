import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ApiError } from '../../services/api/apiError';
import {
  createThemedStyles,
  resolveColor,
  useTheme,
  type ForegroundColor,
} from '../../theme/theme';
import { Typography } from '../Typography';
import { Icon } from '../Icon';

/** A visit reaches the server before its files, so a 404 means that the upload is still queued. */
export function getEvidenceErrorKey(error: Error): 'notUploaded' | 'loadFailed' {
  return error instanceof ApiError && error.status === 404 ? 'notUploaded' : 'loadFailed';
}

const ERROR_ICONS = { notUploaded: 'cloud-upload-outline', loadFailed: 'refresh' } as const;

/** Fills the frame of a photo or signature that is loading or, with `error`, unavailable. */
export function EvidencePlaceholder({
  error,
  color = 'secondary',
  iconOnly = false,
}: {
  error: Error | null;
  color?: ForegroundColor;
  iconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const theme = useTheme();
  return (
    <View style={useStyles().placeholder}>
      {error ? (
        <>
          <Icon name={ERROR_ICONS[getEvidenceErrorKey(error)]} color={color} />
          {!iconOnly && (
            <Typography
              variant="caption"
              color={color}
              align="center"
              numberOfLines={3}
              adjustsFontSizeToFit
            >
              {t(`evidence.${getEvidenceErrorKey(error)}`)}
            </Typography>
          )}
        </>
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={resolveColor(theme, color)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxs },
}));
