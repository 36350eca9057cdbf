import { LANGUAGES } from '@constancia/domain';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Touchable } from '../../../components/Touchable';
import { LANGUAGE_NAMES } from '../../../i18n/i18n';
import { useDevicePreferences } from '../../../store/DevicePreferencesContext';
import { createThemedStyles, useTheme } from '../../../theme/theme';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation('auth');
  const { language: currentLanguage, setLanguage } = useDevicePreferences();
  const { signIn: colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('language')} style={styles.row}>
      {LANGUAGES.map((language, index) => {
        const isSelected = language === currentLanguage;
        return (
          <Fragment key={language}>
            {index > 0 && <View style={styles.separator} />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => setLanguage(language)}
              style={styles.option}
            >
              <Typography
                variant="footnote"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? colors.text : colors.textSecondary}
              >
                {LANGUAGE_NAMES[language]}
              </Typography>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ signIn, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  option: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  separator: { width: 3, height: 3, borderRadius: 2, backgroundColor: signIn.textSecondary },
}));
