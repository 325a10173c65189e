/** Serves the web builds that `npm run build:e2e` exports. */
import { createServer } from 'node:http';

import sirv from 'sirv';

import { DEV_WEB_PORT, PRODUCTION_WEB_PORT } from './environment';

const OPTIONS = { dev: true, single: true };

createServer(sirv('dev/dist', OPTIONS)).listen(DEV_WEB_PORT, '127.0.0.1');
createServer(sirv('dist/e2e', OPTIONS)).listen(PRODUCTION_WEB_PORT, '127.0.0.1');
