import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { OrderFilterChips } from '../../../components/orders/OrderFilterChips';
import { SectionLabel } from '../../../components/SectionLabel';
import { useProfile, useSettings, useZones } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

export function DefaultFilterSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { role } = useProfile();
  const zones = useZones();
  const filter = useSettings((settings) => settings.defaultOrderFilter);
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.group}>
      <SectionLabel label={t('defaultFilters.label')} />
      <OrderFilterChips
        filter={filter}
        zones={zones}
        // Resetting the list's own filter makes the new default take effect at once.
        onFilterChange={(defaultOrderFilter) =>
          updateSettings({ defaultOrderFilter, orderFilter: null })
        }
      />
      <Typography variant="footnote" color="secondary">
        {t(`defaultFilters.${role}`)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: 6, marginTop: spacing.xxs },
}));
