import { SCAN_METHODS } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../store/sessionHooks';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export const SCAN_METHOD_ICONS = { camera: 'camera-outline', ring: 'bluetooth-outline' } as const;

export function ScannerSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const currentMode = useSettings((settings) => settings.scannerMode);
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup label={t('groups.scanning')}>
      <ChoiceRow
        icon="scan-outline"
        label={t('scannerMode.label')}
        options={SCAN_METHODS.map((value) => ({
          value,
          label: t(`common:scanMethod.${value}`),
          description: t(`scannerMode.${value}`),
          icon: SCAN_METHOD_ICONS[value],
        }))}
        value={currentMode}
        onSelect={(scannerMode) => updateSettings({ scannerMode })}
      />
      <SettingsRow
        icon="barcode-outline"
        label={t('scannerTest.label')}
        onPress={() => navigation.navigate('ScannerTest')}
      />
    </SettingsGroup>
  );
}
