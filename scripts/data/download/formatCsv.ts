type CsvValue = string | number;

function quoteValue(value: CsvValue): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value);
}

export function formatCsv(header: readonly string[], rows: readonly CsvValue[][]): string {
  return [header, ...rows].map(row => `${row.map(quoteValue).join(',')}\n`).join('');
}
