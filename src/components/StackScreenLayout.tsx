import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography, CompactTextScope } from './Typography';
import { IconButton } from './IconButton';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';

interface StackScreenLayoutProps extends ScreenBodyProps {
  title: string;
  headerAction?: ReactNode;
  /** Replaces the navigation of the Back button, for a layout inside a modal. */
  onBack?: () => void;
}

export function StackScreenLayout({
  title,
  headerAction,
  onBack,
  ...bodyProps
}: StackScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding.
    // The offset removes the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('actions.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <CompactTextScope>
          <Typography
            role="heading"
            variant="barTitle"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Typography>
          <View style={styles.headerAction}>{headerAction}</View>
        </CompactTextScope>
      </View>
      <ScreenBody {...bodyProps} topPadding={spacing.sm} bottomInset={insets.bottom} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
  headerAction: { minWidth: sizes.touchTarget, maxWidth: '40%', alignItems: 'flex-end' },
}));
