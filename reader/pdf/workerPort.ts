/** The bundle of worker.ts, which build.ts defines. */
declare const PDF_WORKER_SOURCE: string;

const workerScript = new Blob([PDF_WORKER_SOURCE], { type: 'text/javascript' });

export const workerPort = new Worker(URL.createObjectURL(workerScript));
