const PESEWAS_PER_CEDI = 100;

/** Formats a non-negative amount: 125000 becomes `GHS 1,250.00`. */
export function formatPesewas(amountPesewas: number): string {
  const cedis = String(Math.floor(amountPesewas / PESEWAS_PER_CEDI));
  const pesewas = String(amountPesewas % PESEWAS_PER_CEDI).padStart(2, '0');
  return `GHS ${cedis.replace(/\B(?=(\d{3})+$)/g, ',')}.${pesewas}`;
}
