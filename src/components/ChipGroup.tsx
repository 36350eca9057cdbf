import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';

/** A wrapping row of chips. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().group, style]} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
