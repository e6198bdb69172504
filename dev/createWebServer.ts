import path from 'node:path';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import firebaseConfig from '../firebase.json';
import { getServiceUrl } from './addresses';

const BACKEND_SERVICES = ['auth', 'firestore', 'functions', 'media'] as const;

interface WebServerOptions {
  /** Set this to false for a build of another app, which Heartwood's CSP would break. */
  hasHostingHeaders?: boolean;
}

function allowBackendOrigins(policy: string, host: string): string {
  const backendOrigins = BACKEND_SERVICES.map((service) => getServiceUrl(service, host));
  return policy
    .replace('connect-src', `connect-src ${backendOrigins.join(' ')}`)
    .replace(/img-src|media-src/g, (directive) => `${directive} ${getServiceUrl('media', host)}`);
}

/** As in Firebase Hosting, every matching rule applies and a later one overrides an earlier one. */
const setHostingHeaders: RequestHandler = (request, response, next) => {
  const headers = firebaseConfig.hosting.headers
    .filter(({ regex }) => new RegExp(regex).test(request.path))
    .flatMap((rule) => rule.headers);
  for (const { key, value } of headers) {
    const isPolicy = key === 'Content-Security-Policy';
    response.setHeader(key, isPolicy ? allowBackendOrigins(value, request.hostname) : value);
  }
  next();
};

/** Serves a static web build as a host would: compressed, with `index.html` for every app route. */
export function createWebServer(
  buildDirectory: string,
  { hasHostingHeaders = true }: WebServerOptions = {},
): Express {
  const root = path.resolve(buildDirectory);
  const server = express().use(compression());
  if (hasHostingHeaders) server.use(setHostingHeaders);
  return server
    .use(express.static(root, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root }));
}
