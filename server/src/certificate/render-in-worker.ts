import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Mutex } from 'async-mutex';
import { CERTIFICATE_WORKER_PATH } from '../resource-paths';
import type { CertificateData } from './certificate-data';

const RENDER_TIMEOUT_MS = 60_000;

const workerMutex = new Mutex();
let worker: ChildProcess | undefined;

function startWorker(): ChildProcess {
  const child = fork(CERTIFICATE_WORKER_PATH, {
    serialization: 'advanced',
    execArgv: CERTIFICATE_WORKER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [],
  });
  // An idle worker must not keep the parent process alive.
  child.unref();
  child.channel?.unref();
  return child;
}

async function requestCertificate(
  child: ChildProcess,
  data: CertificateData,
): Promise<ArrayBuffer> {
  const exitController = new AbortController();
  const abortRequest = (code: number | null, signal: string | null): void =>
    exitController.abort(
      new Error(`The certificate worker exited: code=${code}, signal=${signal}`),
    );
  const timer = setTimeout(() => child.kill('SIGKILL'), RENDER_TIMEOUT_MS);
  try {
    child.once('exit', abortRequest).send(data);
    const [content] = await once(child, 'message', { signal: exitController.signal });
    return content;
  } catch (error) {
    throw exitController.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
    child.off('exit', abortRequest);
  }
}

/** Returns the PDF. A child process renders it, because pdfkit would block the event loop. */
export function renderInWorker(data: CertificateData): Promise<ArrayBuffer> {
  return workerMutex.runExclusive(() => {
    if (!worker?.connected) worker = startWorker();
    return requestCertificate(worker, data);
  });
}
