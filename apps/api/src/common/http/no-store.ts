import type { NextFunction, Request, Response } from 'express';

/** Keeps tokens and private data out of the caches of browsers, phones and proxies. */
export function noStore(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
