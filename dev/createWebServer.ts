import path from 'node:path';
import compression from 'compression';
import express, { type Express } from 'express';

/** Serves a static web build as a host would: compressed, with `index.html` for every app route. */
export function createWebServer(buildDirectory: string): Express {
  const root = path.resolve(buildDirectory);
  return express()
    .use(compression())
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root }));
}
