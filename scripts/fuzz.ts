// Runs mutated inputs through the readers: npm run fuzz -- [--target NAME] [--runs COUNT] [--first INDEX]
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { BACKUP_READER_TARGET } from '@/dev/fuzzing/backupReaderTarget';
import { FILE_READER_TARGET } from '@/dev/fuzzing/fileReaderTarget';
import { type FuzzTarget, runFuzzTarget } from '@/dev/fuzzing/runFuzzTarget';

const FUZZ_TARGETS: FuzzTarget[] = [FILE_READER_TARGET, BACKUP_READER_TARGET];
const RUN_TIMEOUT_MS = 10_000;
/** The heap limit in package.json does not cover typed arrays; this limit does. */
const MAX_RESIDENT_MIB = 512;

// A synchronous hang blocks the timers of the main thread, so another thread watches the run index.
const WATCHDOG_SOURCE = `
  const { workerData: runIndexes } = require('node:worker_threads');
  let previousIndex = null;
  setInterval(() => {
    const runIndex = Atomics.load(runIndexes, 0);
    if (runIndex === previousIndex) {
      require('node:fs').writeSync(2, 'runIndex=' + runIndex + ' exceeded ${RUN_TIMEOUT_MS} ms\\n');
      process.kill(process.pid, 'SIGKILL');
    }
    previousIndex = runIndex;
  }, ${RUN_TIMEOUT_MS});`;

function getPeakResidentMib(): number {
  return Math.round(process.resourceUsage().maxRSS / 1024);
}

async function runTargets(): Promise<void> {
  const { values } = parseArgs({
    options: {
      target: { type: 'string' },
      runs: { type: 'string', default: '100000' },
      first: { type: 'string', default: '0' },
    },
  });
  const targets = FUZZ_TARGETS.filter(({ name }) => name === (values.target ?? name));
  const [runCount, firstRunIndex] = [Number(values.runs), Number(values.first)];
  if (targets.length === 0)
    throw new Error(`--target must be one of ${FUZZ_TARGETS.map(({ name }) => name)}`);
  if (!(runCount > 0 && firstRunIndex >= 0))
    throw new Error(`Invalid --runs=${values.runs} or --first=${values.first}`);

  const runIndexes = new Int32Array(new SharedArrayBuffer(4));
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData: runIndexes }).unref();
  const onRunStart = (runIndex: number): void => {
    Atomics.store(runIndexes, 0, runIndex);
    if (getPeakResidentMib() > MAX_RESIDENT_MIB) {
      throw new Error(`Resident memory exceeded ${MAX_RESIDENT_MIB} MiB before runIndex=${runIndex}`);
    }
  };
  for (const target of targets) {
    const outcomes = Object.fromEntries(await runFuzzTarget(target, { runCount, firstRunIndex, onRunStart }));
    console.log(
      JSON.stringify({ target: target.name, runCount, peakResidentMib: getPeakResidentMib(), outcomes }),
    );
  }
}

void runTargets();
