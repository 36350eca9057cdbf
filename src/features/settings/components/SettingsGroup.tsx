import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { createThemedStyles } from '../../../theme/theme';

export function SettingsGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <SectionLabel label={label} />
      <Card padded={false}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: 6, marginTop: spacing.xxs },
  // Each row has a top border, and the card clips the first one.
  rows: { marginTop: -1 },
}));
