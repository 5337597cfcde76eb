import type { RequestHandler } from 'express';

/** Responses hold tokens and private data, so no proxy or browser may store them. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
