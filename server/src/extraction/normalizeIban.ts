/** Returns `text` in the electronic IBAN format, or null when it is not shaped like an IBAN. */
export function normalizeIban(text: string): string | null {
  const iban = text.replace(/\s/g, '').toUpperCase();
  return /^[A-Z]{2}\d\d[A-Z\d]{11,30}$/.test(iban) ? iban : null;
}
