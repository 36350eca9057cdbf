import { useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useFormatter } from '../../i18n/useFormatter';
import { estimateTextWidth } from '../../theme/textWidth';
import { useTheme } from '../../theme/theme';
import { clampLabelCenter, computeLabelStep } from './barChartLayout';

const MAX_BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 3;
const MAX_FONT_SCALE = 1.4;

export interface Bar {
  /** The axis label. Labels that do not fit are skipped at an even step. */
  label: string;
  value: number;
  /** What a screen reader says for this bar, including its value. */
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: Bar[];
  highlightedIndex?: number;
  /** Draws a dashed line at this value. */
  goal?: number;
  plotHeight?: number;
}

/** When the values do not all fit, only one is shown, and a tap on a bar selects it. */
export function BarChart({
  bars,
  highlightedIndex,
  goal = 0,
  plotHeight = 112,
}: BarChartProps): ReactElement {
  const { colors, fonts, typography, tones } = useTheme();
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);

  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const labelHeight = fontSize * 1.7;
  const baselineY = labelHeight + plotHeight;
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const values = bars.map(({ value }) => value);
  const peakValue = Math.max(...values);
  const scaleValue = (value: number): number => (value / Math.max(1, goal, peakValue)) * plotHeight;

  const showsAllValues = computeLabelStep(values.map(formatNumber), slotWidth, fontSize) === 1;
  const axisStep = computeLabelStep(
    bars.map(({ label }) => label),
    slotWidth,
    fontSize,
  );
  const selectedIndex = bars.findIndex(({ label }) => label === selectedLabel);
  const defaultIndex = highlightedIndex ?? (showsAllValues ? -1 : values.indexOf(peakValue));
  const activeIndex = selectedIndex === -1 || showsAllValues ? defaultIndex : selectedIndex;

  function renderLabel(text: string, index: number, y: number, isValue: boolean): ReactElement {
    return (
      <Text
        x={clampLabelCenter((index + 0.5) * slotWidth, estimateTextWidth(text, fontSize), width)}
        y={y}
        textAnchor="middle"
        fontSize={fontSize}
        fontFamily={isValue ? fonts.bold : fonts.regular}
        fill={isValue ? colors.text : colors.textSecondary}
      >
        {text}
      </Text>
    );
  }

  function renderBar({ label, value }: Bar, index: number): ReactElement {
    const barHeight = Math.max(MIN_BAR_HEIGHT, scaleValue(value));
    const isActive = index === activeIndex;
    return (
      <G key={index}>
        <Rect
          x={(index + 0.5) * slotWidth - barWidth / 2}
          y={baselineY - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(5, barWidth / 3, barHeight / 2)}
          fill={isActive ? colors.accent : colors.chartBar}
        />
        {showsAllValues && renderValue(formatNumber(value), index, baselineY - barHeight)}
        {!showsAllValues &&
          isActive &&
          renderLabel(`${label} · ${formatNumber(value)}`, index, fontSize, true)}
        {(bars.length - 1 - index) % axisStep === 0 &&
          renderLabel(label, index, baselineY + fontSize * 1.4, false)}
      </G>
    );
  }

  // The backing keeps the goal line from striking through the digits.
  function renderValue(text: string, index: number, barTopY: number): ReactElement {
    const backingWidth = estimateTextWidth(text, fontSize) + fontSize / 2;
    return (
      <>
        {goal > 0 && (
          <Rect
            x={(index + 0.5) * slotWidth - backingWidth / 2}
            y={barTopY - fontSize * 1.4}
            width={backingWidth}
            height={fontSize * 1.2}
            fill={colors.card}
          />
        )}
        {renderLabel(text, index, barTopY - fontSize * 0.4, true)}
      </>
    );
  }

  return (
    <View
      style={{ height: baselineY + labelHeight }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={baselineY + labelHeight}>
            {goal > 0 && (
              <Line
                x1={0}
                x2={width}
                y1={baselineY - scaleValue(goal)}
                y2={baselineY - scaleValue(goal)}
                stroke={tones.neutral.solid}
                strokeDasharray="4 4"
              />
            )}
            {bars.map(renderBar)}
          </Svg>
        </View>
      )}
      <View style={styles.slots}>
        {bars.map(({ label, accessibilityLabel }, index) => (
          <Pressable
            key={index}
            role="img"
            aria-label={accessibilityLabel}
            tabIndex={-1}
            onPress={() => setSelectedLabel(label)}
            style={styles.slot}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slots: { flex: 1, flexDirection: 'row' }, slot: { flex: 1 } });
