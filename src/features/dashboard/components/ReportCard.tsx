import type { ReactElement, ReactNode } from 'react';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { createThemedStyles } from '../../../theme/theme';

interface ReportCardProps {
  title: string;
  isEmpty: boolean;
  emptyMessage: string;
  children: ReactNode;
}

export function ReportCard({
  title,
  isEmpty,
  emptyMessage,
  children,
}: ReportCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessibilityLabel={title} style={styles.card}>
      <SectionLabel label={title} />
      {isEmpty ? (
        <Typography variant="small" color="secondary">
          {emptyMessage}
        </Typography>
      ) : (
        children
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { gap: spacing.xs } }));
