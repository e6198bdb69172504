import { LOOPBACK_HOST, PORTS } from './addresses';
import { createWebServer } from './createWebServer';

createWebServer('dev/dist').listen(PORTS.app, LOOPBACK_HOST);
