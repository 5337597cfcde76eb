import compression from 'compression';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { VIEWER_PATH } from '../../../core/share';

/** Replaces helmet's default, whose `upgrade-insecure-requests` breaks the page over LAN HTTP. */
const restrictToOwnOrigin = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    objectSrc: "'none'",
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

/** Serves the client's page. Its URLs are relative, so it works under a proxy's path prefix. */
export function createViewerRouter(viewerDirectory: string): Router {
  return Router({ strict: true })
    .use(VIEWER_PATH, compression(), restrictToOwnOrigin)
    .get(VIEWER_PATH, (_request, response) => {
      response.set('X-Robots-Tag', 'noindex').sendFile('index.html', { root: viewerDirectory });
    })
    .get(`${VIEWER_PATH}/`, (_request, response) => response.redirect(`..${VIEWER_PATH}`))
    .use(
      VIEWER_PATH,
      express.static(viewerDirectory, {
        // The files hold no private data, so a browser may keep and revalidate them.
        setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
      }),
    );
}
