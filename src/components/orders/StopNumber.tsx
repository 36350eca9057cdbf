import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/theme';
import { Typography } from '../Typography';

/** An order's position in the company's walking order. */
export function StopNumber({ value }: { value: number | null }): ReactElement | null {
  const styles = useStyles();
  if (value === null) return null;
  return (
    <Typography variant="caption" weight="extrabold" align="center" style={styles.number}>
      {value}
    </Typography>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    alignSelf: 'flex-start',
    minWidth: 24,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 7,
    backgroundColor: colors.track,
  },
}));
