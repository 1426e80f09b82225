/** The top tenth of the clients who have paid, rounded up, so that one paying client has a star. */
export function starCount(payingClients: number): number {
  return Math.ceil(payingClients / 10);
}
