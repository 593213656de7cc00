import {Logger as JobLogger} from 'graphile-worker';
import {type DestinationStream, type Logger, pino} from 'pino';

/** An error's message can quote a row, an address or an amount, so only its kind and place are kept. */
function describeError(error: Error & {code?: string; constraint?: string}): object {
  const stack = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return {type: error.name, code: error.code, constraint: error.constraint, stack};
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}

/** The queue reports every job, so its messages show only at the debug level. */
export function jobLogger(log: Logger): JobLogger {
  return new JobLogger(() => (_level, message) => log.debug(message));
}
