import { WORKER_SOURCE_ID } from '../pageHtml';

/** The bundle of worker.ts. */
const workerSource = document.getElementById(WORKER_SOURCE_ID)?.textContent;
if (!workerSource) throw new Error(`The page has no element with id ${WORKER_SOURCE_ID}`);

const workerScript = new Blob([workerSource], { type: 'text/javascript' });

export const workerPort = new Worker(URL.createObjectURL(workerScript));
