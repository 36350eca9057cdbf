/** The logo's geometry in a 100 by 100 view box. The app, its icons and the certificate draw it. */
export const LOGO = {
  flamePath:
    'M52 12C52 24 58 30 65 38C71 45 76 52 76 62A26 26 0 0 1 24 62C24 52 29 44 36 38C36 43 38 47 42 49C39 35 42 21 52 12Z',
  checkPath: 'M39 64L47.5 72L62.5 56',
  checkStrokeWidth: 6.5,
  cornerRadius: 24,
};
