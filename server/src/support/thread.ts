import {once} from 'node:events';
import {parentPort, Worker} from 'node:worker_threads';
import pLimit from 'p-limit';

/** It answers one question at a time. It starts when first asked, and again after a failure. */
export type Thread<Question, Answer> = {
  ask(question: Question): Promise<Answer>;
  /** Waits for the questions that have been asked. */
  stop(): Promise<void>;
};

/** On Node 20 a thread does not inherit the loader that runs TypeScript. */
const START = `
  const {loader, entry} = require('node:worker_threads').workerData;
  import(loader).then(tsx => tsx.register()).then(() => import(entry));`;

/** `entry` is a module that calls `answerWith`. */
export function threadRunning<Question, Answer>(entry: URL): Thread<Question, Answer> {
  const oneAtATime = pLimit(1);
  let running: Worker | undefined;

  function start(): Worker {
    const workerData = {loader: import.meta.resolve('tsx/esm/api'), entry: entry.href};
    const started = new Worker(START, {eval: true, execArgv: [], workerData});
    return started.on('error', () => (running = undefined));
  }

  async function ask(question: Question): Promise<Answer> {
    const worker = (running ??= start());
    worker.ref();
    worker.postMessage(question);
    const [answer] = await once(worker, 'message');
    worker.unref();
    return answer;
  }

  async function stop(): Promise<void> {
    await running?.terminate();
    running = undefined;
  }

  return {ask: question => oneAtATime(ask, question), stop: () => oneAtATime(stop)};
}

/** An error ends the thread, and is what `ask` rejects with. */
export function answerWith<Question>(answerTo: (question: Question) => Promise<unknown>): void {
  parentPort!.on('message', async question => parentPort!.postMessage(await answerTo(question)));
}
