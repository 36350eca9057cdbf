import { fireEvent, render, screen } from '@testing-library/react-native';
import { Line, Rect, Text } from 'react-native-svg';
import { BarChart } from './BarChart';

function renderChart(values, props = {}) {
  const bars = values.map((value, index) => ({
    value,
    label: `D${index}`,
    accessibilityLabel: `Day ${index}: ${value}`,
  }));
  render(<BarChart bars={bars} plotHeight={100} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 260 } } });
}

const listLabels = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);

it('labels every bar of a week, with heights in proportion', () => {
  renderChart([20, 10, 0, 5, 5, 5, 5]);
  expect(listLabels()).toHaveLength(14);
  const heights = screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.height);
  expect(heights.slice(0, 3)).toEqual([100, 50, 3]);
});

it('keeps a goal above every value inside the chart', () => {
  renderChart([0, 0, 10], { goal: 400 });
  expect(screen.UNSAFE_getByType(Line).props.y1).toBeGreaterThan(0);
});

it('thins the labels of 92 days, shows a tapped value and announces every bar', () => {
  renderChart(Array.from({ length: 92 }, (_, index) => 1000 + index));
  expect(listLabels().length).toBeLessThan(10);
  expect(listLabels()).toContain('D91 · 1,091');
  expect(screen.getAllByRole('img')).toHaveLength(92);

  fireEvent.press(screen.getByRole('img', { name: 'Day 40: 1040' }));
  expect(listLabels()).toContain('D40 · 1,040');
});
