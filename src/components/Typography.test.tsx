import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../theme/typography';
import { Typography } from './Typography';

it.each([
  [false, TYPOGRAPHY.body.lineHeight],
  [true, undefined],
])('with adjustsFontSizeToFit=%s has lineHeight=%s', (adjustsFontSizeToFit, expectedLineHeight) => {
  render(<Typography adjustsFontSizeToFit={adjustsFontSizeToFit}>Orders</Typography>);
  expect(StyleSheet.flatten(screen.getByText('Orders').props.style).lineHeight).toBe(
    expectedLineHeight,
  );
});
