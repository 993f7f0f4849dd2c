import assert from 'node:assert/strict';
import { strToU8, zipSync } from 'fflate';
import { createMemoryFile } from '@/src/import/fileAccess';
import { readImportFiles } from '@/src/import/readImportFiles';
import { listByteProblems } from '@/src/sysex/editor/byteProblems';
import { formatHexBytes, formatHexOffset } from '@/src/sysex/hex';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { listRepairs } from '@/src/sysex/repair/repairs';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { joinMessages, parseHex } from '../fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '../fixtures/dx7';
import { buildFourOpVoice } from '../fixtures/fourOp';
import { buildMidiFile, buildSysexEvent, buildTempoEvent, buildTrack } from '../fixtures/midiFile';
import { buildRefaceDxVoice } from '../fixtures/refaceDx';
import type { FuzzTarget } from './runFuzzTarget';

const GS_RESET = parseHex('F0 41 10 42 12 40 00 7F 00 41 F7');
const ZIP_OPTIONS = { mtime: new Date(2020, 0, 1) };

function createSeeds(): Uint8Array[] {
  const voice = buildDx7Voice();
  const bank = buildDx7Bank();
  const midiFile = buildMidiFile([
    buildTrack(buildTempoEvent(0, 400_000), [0, 0x90, 60, 64, 9, 60, 0], buildSysexEvent(0, GS_RESET)),
    buildTrack(buildSysexEvent(5, voice.subarray(0, 80)), buildSysexEvent(5, [0xf7, ...voice.subarray(80)])),
  ]);
  const dumpRows = Array.from({ length: 11 }, (_, rowIndex) => {
    const row = voice.subarray(rowIndex * 16, rowIndex * 16 + 16);
    return `${formatHexOffset(rowIndex * 16, 8)}  ${formatHexBytes(row)}  |....|`;
  });
  const text = strToU8(`Reset /* GS */\r\n${formatHexBytes(GS_RESET)} ; first\r\n${formatHexBytes(voice)}`);
  const zip = zipSync({ 'a/voice.syx': voice, 'song.mid': midiFile, 'text.txt': text }, ZIP_OPTIONS);
  return [
    bank,
    bank.slice(6, -2),
    joinMessages([new Uint8Array(128), voice, GS_RESET, ...buildFourOpVoice(), ...buildRefaceDxVoice()]),
    joinMessages([parseHex('F0 81 22'), voice.subarray(1)]),
    midiFile,
    joinMessages([strToU8('RIFF\0\0\0\0RMIDdata\0\0\0\0'), midiFile]),
    text,
    strToU8(dumpRows.join('\n')),
    zip,
    zipSync({ 'inner.zip': zip, 'voice.syx': voice }, { ...ZIP_OPTIONS, level: 0 }),
  ];
}

/** Imports the input, and passes what it yields to the code behind the Inspector, the editor and Repair. */
async function readInput(bytes: Uint8Array): Promise<string> {
  const inputCopy = bytes.slice();
  const results = await readImportFiles([createMemoryFile('input', bytes)], BLOCKING_TASK);
  assert.deepEqual(bytes, inputCopy, 'The reader modified its input');
  for (const result of results) {
    if (result.error !== null) continue;
    const messageBytes = result.messages.map((message) => message.bytes);
    const partialMessages = inspectMessages(messageBytes).messages.filter(
      ({ isWellFramed }) => !isWellFramed,
    );
    assert.ok(messageBytes.length > 0 && messageBytes.every((message) => message[0] === 0xf0));
    assert.equal(result.summary.partialCount, partialMessages.length);
    assert.ok(!result.isReframed || result.originalBytes, 'A reframed file lost its original');
    listByteProblems(messageBytes[0]);
    listRepairs(messageBytes);
  }
  return results[0].error ?? 'imported';
}

export const FILE_READER_TARGET: FuzzTarget = { name: 'files', createSeeds, readInput };
