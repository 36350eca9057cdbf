import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/colors';
import { Typography } from './Typography';
import { InlineIcon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  tone?: ToneName;
}

/** A short fact after its icon. A `tone` emphasizes it. */
export function IconText({ icon, text, tone }: IconTextProps): ReactElement {
  return (
    <Typography
      aria-label={text}
      variant="footnote"
      color={tone ?? 'secondary'}
      weight={tone && 'bold'}
      style={styles.text}
    >
      <InlineIcon name={icon} />
      {` ${text}`}
    </Typography>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
