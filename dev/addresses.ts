export const PROJECT_ID = 'demo-heartwood';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators' ports are also in `firebase.dev.json`. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  media: 9199,
  app: 8081,
};

export function getServiceUrl(service: keyof typeof PORTS, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[service]}`;
}

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `${getServiceUrl('functions', host)}/${PROJECT_ID}/us-central1`;
}
