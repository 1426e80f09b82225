export function appHost(): string | undefined {
  return location.hostname;
}

/** The page's own origin, when the `home-baker` command serves it. */
export function servingApi(): string | undefined {
  return document.querySelector('meta[name="served-by-api"]') ? location.origin : undefined;
}
