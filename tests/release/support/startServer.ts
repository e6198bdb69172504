import { once } from 'node:events';
import { LOOPBACK_HOST } from '../../../dev/addresses';

export async function startServer(application) {
  const server = application.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
