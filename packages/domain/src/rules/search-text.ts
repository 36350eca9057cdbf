/** Removes case and accents, so that "munoz" finds "Muñoz". */
export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchTerms(search: string): string[] {
  return foldCaseAndAccents(search).split(/\s+/).filter(Boolean);
}

export function buildOrderSearchText(
  receiptNumber: string,
  customer: { name: string; address: string },
): string {
  return foldCaseAndAccents(`${receiptNumber} ${customer.name} ${customer.address}`);
}
