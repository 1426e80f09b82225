/** Times are ISO 8601 text in UTC, which both databases store and compare alike. */
export interface Tables {
  accounts: { id: string; email: string; password_hash: string; created_at: string };
  devices: { account_id: string; device_id: string; series: string };
  sign_ins: { id: string; account_id: string; device_id: string | null; expires_at: string };
  /** A token's successors are those of the next generation in its sign-in. */
  refresh_tokens: { hash: string; sign_in_id: string; generation: number };
}
