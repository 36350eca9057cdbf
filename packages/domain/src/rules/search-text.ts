/** Removes case and accents, so that "munoz" finds "Muñoz". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchTerms(search: string): string[] {
  return normalizeSearchText(search).split(/\s+/).filter(Boolean);
}

export function buildOrderSearchText(
  receiptNumber: string,
  customer: { name: string; address: string },
): string {
  return normalizeSearchText(`${receiptNumber} ${customer.name} ${customer.address}`);
}
