// The package's root module would bundle the font of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useForegroundStyle } from '../theme/colorStyles';
import type { ForegroundColor } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

// App loads the font once, where the library's component would check it on every mount.
// `name` is undefined when it was looked up by a value that only a newer server knows.
const getGlyph = (name: IconName = 'help-circle-outline'): string =>
  String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colorStyle = useForegroundStyle(color);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, colorStyle, { fontSize: size }]}
    >
      {getGlyph(name)}
    </Text>
  );
}

/**
 * An icon within a text, whose size and colour it takes. Give that text an `aria-label`, because a
 * phone's screen reader gets nested texts as one string.
 */
export function InlineIcon({ name }: { name: IconName }): ReactElement {
  return (
    <Text aria-hidden style={styles.glyph}>
      {getGlyph(name)}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
