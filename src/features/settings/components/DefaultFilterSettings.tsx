import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { OrderFilterChips } from '../../../components/orders/OrderFilterChips';
import { useSettings, useZones } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { SettingsGroup } from './SettingsGroup';

export function DefaultFilterSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const zones = useZones();
  const filter = useSettings((settings) => settings.defaultOrderFilter);
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup label={t('defaultFilters.label')}>
      <View style={styles.content}>
        <AppText variant="footnote" color="secondary">
          {t('defaultFilters.description')}
        </AppText>
        <ChipGroup style={styles.chips}>
          <OrderFilterChips
            filter={filter}
            zones={zones}
            // Resetting the list's own filter makes the new default take effect at once.
            onFilterChange={(defaultOrderFilter) =>
              updateSettings({ defaultOrderFilter, orderFilter: null })
            }
          />
        </ChipGroup>
      </View>
    </SettingsGroup>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { gap: 10, padding: 14 },
  chips: { gap: 6 },
}));
