type Releasable = {release(): Promise<void>};

/** An engine that is loaded when first asked for, and again after it has been released. */
export function onDemand<Engine extends Releasable>(
  load: () => Promise<Engine>,
): Releasable & {get(): Promise<Engine>} {
  let engine: Promise<Engine> | undefined;
  return {
    get: () => (engine ??= load()),
    async release() {
      const loaded = engine;
      engine = undefined;
      await (await loaded)?.release();
    },
  };
}
