const numberFormat = new Intl.NumberFormat("en-GB")

/** Groups thousands: 10000 becomes "10,000". */
export function formatNumber(value: number): string {
  return numberFormat.format(value)
}
