const PESEWAS_PER_CEDI = 100;

/** Formats a non-negative amount: 125000 becomes `GHS 1,250.00`. */
export function formatPesewas(amountPesewas: number): string {
  const cedis = String(Math.floor(amountPesewas / PESEWAS_PER_CEDI));
  const pesewas = String(amountPesewas % PESEWAS_PER_CEDI).padStart(2, '0');
  return `GHS ${cedis.replace(/\B(?=(\d{3})+$)/g, ',')}.${pesewas}`;
}

const CURRENCY_PATTERN = /^(?:GH[SC₵¢]|[₵¢])|(?:GHS|cedis?)$/i;
const AMOUNT_PATTERN = /^(\d{1,12}|\d{1,3}(?:[, ]\d{3}){1,3})(?:\.(\d{0,2}))?$/;

/** Parses cedis as people type them (`1,500`, `GHS 1500`, `GH₵1,500.50`) to pesewas, or null. */
export function parseCedis(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(CURRENCY_PATTERN, '').trim());
  if (!match) {
    return null;
  }
  const [, cedis = '', pesewas = ''] = match;
  return Number(cedis.replace(/\D/g, '')) * PESEWAS_PER_CEDI + Number(pesewas.padEnd(2, '0'));
}
