/** Multiplies a decimal price in whole cents, so that no float error reaches a total. */
export function totalPrice(unitPrice: string, qty: number): string {
  return ((Math.round(Number(unitPrice) * 100) * qty) / 100).toFixed(2);
}
