export function appHost(): string | undefined {
  return location.hostname;
}
