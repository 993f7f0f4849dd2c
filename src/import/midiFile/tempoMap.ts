import { DEFAULT_MICROSECONDS_PER_BEAT } from './constants';

export interface TempoChange {
  tick: number;
  microsecondsPerBeat: number;
}

const SMPTE_FLAG = 0x8000;
const DROP_FRAME_RATE = 30_000 / 1001;

/** Returns a function from ticks to milliseconds. A division of zero, which is invalid, maps every tick to 0. */
export function createTickConverter(division: number, tempoChanges: TempoChange[]): (tick: number) => number {
  if (division & SMPTE_FLAG) {
    const frameRate = 256 - (division >> 8);
    const ticksPerSecond = (frameRate === 29 ? DROP_FRAME_RATE : frameRate) * (division & 0xff);
    return (tick) => (ticksPerSecond === 0 ? 0 : (tick * 1000) / ticksPerSecond);
  }
  if (division === 0) return () => 0;

  const changes = [{ tick: 0, microsecondsPerBeat: DEFAULT_MICROSECONDS_PER_BEAT }]
    .concat(tempoChanges)
    .sort((first, second) => first.tick - second.tick);
  const startTimesMs = [0];
  const getTimeMs = (index: number, tick: number): number =>
    startTimesMs[index] +
    ((tick - changes[index].tick) * changes[index].microsecondsPerBeat) / division / 1000;
  for (let index = 1; index < changes.length; index++)
    startTimesMs.push(getTimeMs(index - 1, changes[index].tick));

  return (tick) => {
    let lowIndex = 0;
    let highIndex = changes.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex + 1) >> 1;
      if (changes[middleIndex].tick <= tick) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    return getTimeMs(lowIndex, tick);
  };
}
