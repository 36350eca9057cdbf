import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Typography } from '../Typography';

interface LinkCardProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  subtitle: string;
  caption: string;
  onPress: () => void;
}

/** A list row that summarizes a record and opens it. */
export function LinkCard({
  icon,
  tone,
  title,
  subtitle,
  caption,
  onPress,
}: LinkCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessibilityLabel={[title, subtitle, caption].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="small">{subtitle}</Typography>
        <Typography variant="footnote" color="secondary">
          {caption}
        </Typography>
      </View>
      <Icon name="chevron-forward" color="secondary" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 10 },
  text: { flex: 1 },
}));
