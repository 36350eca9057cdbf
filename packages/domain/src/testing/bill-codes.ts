export const MULTILINE_CODE = Array.from(
  { length: 11 },
  (_, index) => `Campo${index}: ${'7a'.repeat(38)} `,
)
  .join('\n')
  .trim();
export const GS1_CODE = '41577000000000258020123456\x1d390000031200\x1d9620270131';
export const PAYMENT_CODE = '00020101021126200008pe.pagos010412345204490053036045802PE6304A1B2';
