import { once } from 'node:events';
import { connect } from 'node:net';
import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../../dev/addresses';
import { createSignedPath, isSignatureValid } from '../../dev/media-server/signedUrls';
import { createAccount, createFixation, readData, server } from '../support/testData';
import { closeClients, createClientAuth } from './support/clients';
import { listStoredFileIds, reserveFile, uploadPhoto } from './support/mediaFiles';

// The MediaStore contract covers access. These are requests that the stand-in's client never sends.

let authorization;
let storedId;
let reservedId;

async function requestStatus(method, path, { body, headers } = {}) {
  const response = await sendRequest(method, path, { body, headers });
  await response.arrayBuffer();
  return response.status;
}

function sendRequest(method, path, { body, headers }) {
  return fetch(getServiceUrl('media') + path, {
    method,
    body,
    headers: { Authorization: authorization, 'Content-Type': 'application/json', ...headers },
  });
}

async function expectFilesUnchanged() {
  expect(listStoredFileIds()).toContain(storedId);
  expect(listStoredFileIds()).not.toContain(reservedId);
  expect((await readData(`media/${storedId}`)).status).toBe('uploading');
}

beforeAll(async () => {
  const account = await createAccount();
  const fixation = await createFixation(account);
  const { currentUser } = await createClientAuth(account);
  authorization = `Bearer ${await currentUser.getIdToken()}`;
  storedId = (await uploadPhoto(server, account, null, { kind: 'avatar', id: account.id })).id;
  reservedId = await reserveFile(server, account, fixation, { bytes: 4 });
});

afterAll(closeClients);

test.each(['', 'Bearer invalid'])('the Authorization header %p is refused', async (header) => {
  const headers = { Authorization: header };
  const statuses = [
    await requestStatus('PUT', `/files/${reservedId}`, { headers, body: 'data' }),
    await requestStatus('DELETE', `/files/${storedId}`, { headers }),
    await requestStatus('POST', '/urls', { headers, body: JSON.stringify({ id: storedId }) }),
  ];
  expect(statuses).toEqual([401, 401, 401]);
  await expectFilesUnchanged();
});

test('an id that is a path is refused', async () => {
  const statuses = [
    await requestStatus('PUT', `/files/..%2Fmedia%2F${reservedId}`, { body: 'data' }),
    await requestStatus('DELETE', `/files/..%2Fmedia%2F${storedId}`),
    await requestStatus('GET', `/files/..%2Fmedia%2F${storedId}`),
  ];
  expect(statuses).toEqual([400, 400, 400]);
  await expectFilesUnchanged();
});

test.each(['{}', '{"id":7}', '{"id":'])('the URL request %s is refused', async (body) => {
  expect(await requestStatus('POST', '/urls', { body })).toBe(400);
});

test('an upload that is cut off stores nothing', async () => {
  const requestLines = [
    `PUT /files/${reservedId} HTTP/1.1`,
    `Host: ${LOOPBACK_HOST}`,
    `Authorization: ${authorization}`,
    'Content-Length: 4',
    '',
    'da',
  ];
  const socket = connect(PORTS.media, LOOPBACK_HOST).end(requestLines.join('\r\n'));
  await once(socket.resume(), 'close');

  const body = JSON.stringify({ id: reservedId });
  expect(await requestStatus('POST', '/urls', { body })).toBe(403);
  await expectFilesUnchanged();
});

describe('a signed URL', () => {
  let signedPath;

  beforeAll(async () => {
    const response = await sendRequest('POST', '/urls', { body: JSON.stringify({ id: storedId }) });
    signedPath = (await response.json()).path;
  });

  test.each([
    ['as issued', (path) => path, 200],
    ['without its signature', (path) => path.split('?')[0], 403],
    ['for another file', (path) => path.replace('?', '-thumb?'), 403],
    ['with a later expiry', (path) => path.replace('expiresAt=', 'expiresAt=9'), 403],
  ])('%s gets the expected status', async (_description, changePath, expectedStatus) => {
    expect(await requestStatus('GET', changePath(signedPath))).toBe(expectedStatus);
  });

  test.each([
    [15, true],
    [20, false],
  ])('after %d minutes has the validity %p', (minutes, expected) => {
    const parameters = new URL(createSignedPath('file', 0), getServiceUrl('media')).searchParams;
    const { expiresAt, signature } = Object.fromEntries(parameters);
    expect(isSignatureValid('file', expiresAt, signature, minutes * 60_000)).toBe(expected);
  });
});
