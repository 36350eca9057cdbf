import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../theme/typography';
import { AppText } from './AppText';

it.each([
  [false, TYPOGRAPHY.body.lineHeight],
  [true, undefined],
])('with adjustsFontSizeToFit=%s has lineHeight=%s', (adjustsFontSizeToFit, expectedLineHeight) => {
  render(<AppText adjustsFontSizeToFit={adjustsFontSizeToFit}>Orders</AppText>);
  expect(StyleSheet.flatten(screen.getByText('Orders').props.style).lineHeight).toBe(
    expectedLineHeight,
  );
});
