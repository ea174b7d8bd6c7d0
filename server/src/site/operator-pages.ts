import { join } from 'node:path';
import express, { Router } from 'express';
import { OPERATOR_DIR } from '../paths';

/** The operator's bundle, whose files are named by their content, and its one page. */
export function operatorPages(): Router {
  return Router()
    .use((_request, response, next) => {
      response.set('X-Robots-Tag', 'noindex, nofollow');
      next();
    })
    .use(
      '/assets',
      express.static(join(OPERATOR_DIR, 'assets'), {
        immutable: true,
        maxAge: '1y',
        redirect: false,
      }),
    )
    .get(/^(?!\/assets\b)/, (_request, response) =>
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: OPERATOR_DIR }),
    );
}
