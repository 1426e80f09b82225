import { type NextFunction, type Request, type Response, Router, static as serveFolder } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { basename, join } from 'node:path';

const API_PATH = /^\/(account|auth|docs|docs-json|docs-yaml|health|media|sync)(\/|$)/i;
const HASHED_FILE = /^\/(_expo|assets)\//;
const FOR_EVER = 'public, max-age=31536000, immutable';

// A worker takes its policy from its own script, and a preview frame from the page.
const appPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** The built web app. Whatever it has no file for goes on to the API, and so to the API's 404. */
export function webApp(folder: string): Router {
  const hashedFiles = serveFolder(join(folder, 'hashed'), {
    setHeaders: (response) => response.setHeader('Cache-Control', FOR_EVER),
  });
  const plainFiles = serveFolder(folder, { redirect: false });

  const serve = (request: Request, response: Response, next: NextFunction): void => {
    const { path, url } = request;
    const isHashed = HASHED_FILE.test(path);
    // A browser that opens a screen's address asks for HTML by name, and a caller of the API does not.
    if (isHashed) request.url = `/${basename(path)}`;
    else if (request.get('Accept')?.includes('text/html')) request.url = '/index.html';
    (isHashed ? hashedFiles : plainFiles)(request, response, (error?: unknown) => {
      request.url = url;
      next(error);
    });
  };
  return Router()
    .use((request, _response, next) => next(API_PATH.test(request.path) ? 'router' : undefined))
    .use(appPolicy, serve);
}
