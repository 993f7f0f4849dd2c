import { summarizeInSteps } from '@/src/sysex/inspection/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import { type ReportFraction, runWithProgress, scaleSteps, type Steps } from '@/src/sysex/steps';
import type { Task } from '@/src/sysex/task';
import { createMemoryFile, readFileRange } from './fileAccess';
import { readFileContentInSteps } from './fileContent';
import { splitExtension } from './fileNames';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES, MAX_ZIP_DEPTH, MAX_ZIP_EXPANDED_BYTES, MAX_ZIP_MEMBERS } from './limits';
import { isZip } from './signatures';
import type { FileContent, ImportErrorCode, ImportFile, ImportResult } from './types';
import { MemberCache } from './zip/MemberCache';
import { readZipDirectory, type ZipMember } from './zip/zipDirectory';
import { ZipExtractor, type ZipTotals } from './zip/ZipExtractor';

interface ReadContext {
  results: ImportResult[];
  totals: ZipTotals;
  /** Count of zips around the file. */
  depth: number;
  reportFraction: ReportFraction;
}

const SIGNATURE_BYTES = 8;
/** Errors that refuse the outermost zip. Any other error skips one member. */
const WHOLE_ZIP_ERRORS: readonly ImportErrorCode[] = ['too_many_members', 'zip_too_large'];

async function readZip(file: ImportFile, zipPath: string, context: ReadContext): Promise<void> {
  const { results, totals, depth } = context;
  if (depth > MAX_ZIP_DEPTH) throw new ImportError('zip_too_deep');
  const members = await readZipDirectory(file);
  if (members.length === 0) throw new ImportError('empty_file', 'The zip is empty.');

  totals.memberCount += members.length;
  if (totals.memberCount > MAX_ZIP_MEMBERS) throw new ImportError('too_many_members');
  const declaredByteCount = members
    .filter((member) => member.declaredByteCount <= MAX_FILE_BYTES)
    .reduce((sum, member) => sum + member.declaredByteCount, 0);
  if (totals.expandedByteCount + declaredByteCount > MAX_ZIP_EXPANDED_BYTES)
    throw new ImportError('zip_too_large');

  const extractor = new ZipExtractor(file, totals);
  let memberIndex = 0;
  // Expanding is the first half of a member's progress, and reading is the second.
  const reportExpansion: ReportFraction = (fraction) =>
    context.reportFraction((memberIndex + fraction / 2) / members.length);
  const reportFraction: ReportFraction = (fraction) => reportExpansion(1 + fraction);
  const memberContext = { results, totals, depth: depth + 1, reportFraction };
  // The cache holds views of the zip, so it would keep every window of a large zip in memory.
  const cache = file.byteCount <= MAX_FILE_BYTES ? new MemberCache() : null;

  async function readMember(member: ZipMember, fileName: string, path: string): Promise<void> {
    if (/(^|\/)__MACOSX\//.test(member.path)) throw new ImportError('system_file');
    const compressedBytes = await extractor.readCompressedBytes(member);
    const cachedMember = cache?.findMember(member, compressedBytes);
    if (cachedMember) {
      extractor.countExpandedBytes(cachedMember.expandedByteCount);
      results.push({ ...cachedMember.result, name: splitExtension(fileName).baseName, fileName, path });
      return;
    }
    const bytes = await runWithProgress(extractor.expandMember(member, compressedBytes), reportExpansion);
    await readFileBytes(bytes, fileName, path, memberContext);
    const result = results[results.length - 1];
    if (result.error === null && !isZip(bytes)) {
      cache?.addMember(member, { compressedBytes, expandedByteCount: bytes.length, result });
    }
  }

  for (const member of members) {
    const path = `${zipPath}/${member.path}`;
    const fileName = member.path.slice(member.path.lastIndexOf('/') + 1);
    try {
      await readMember(member, fileName, path);
    } catch (error) {
      if (!(error instanceof ImportError) || WHOLE_ZIP_ERRORS.includes(error.code)) throw error;
      results.push({ fileName, path, error: error.code, reason: error.reason });
    }
    await reportFraction(1);
    memberIndex++;
  }
}

function* analyzeFile(bytes: Uint8Array): Steps<[FileContent, SysexSummary]> {
  const content = yield* scaleSteps(readFileContentInSteps(bytes), 0, 0.5);
  return [content, yield* scaleSteps(summarizeInSteps(content.messages), 0.5, 1)];
}

async function readFileBytes(
  bytes: Uint8Array,
  fileName: string,
  path: string | null,
  context: ReadContext,
): Promise<void> {
  if (isZip(bytes)) return readZip(createMemoryFile(fileName, bytes), path ?? fileName, context);
  const [content, summary] = await runWithProgress(analyzeFile(bytes), context.reportFraction);
  context.results.push({
    error: null,
    name: splitExtension(fileName).baseName,
    fileName,
    path,
    summary,
    ...content,
  });
}

async function readImportFile(file: ImportFile, reportFraction: ReportFraction): Promise<ImportResult[]> {
  const totals = { memberCount: 0, expandedByteCount: 0 };
  const context: ReadContext = { results: [], totals, depth: 0, reportFraction };
  const path = file.path ?? null;
  try {
    if (file.byteCount <= MAX_FILE_BYTES) {
      await readFileBytes(await readFileRange(file, 0, file.byteCount), file.name, path, context);
    } else if (isZip(await readFileRange(file, 0, SIGNATURE_BYTES))) {
      await readZip(file, path ?? file.name, context);
    } else {
      throw new ImportError('file_too_large');
    }
    return context.results;
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return [{ fileName: file.name, path, error: error.code, reason: error.reason }];
  }
}

/**
 * Returns one result per file or zip member, in input order, and stores nothing. Progress counts files and
 * is fractional within one. Bad input yields a SkippedFile; only cancellation rejects.
 */
export async function readImportFiles(files: readonly ImportFile[], task: Task): Promise<ImportResult[]> {
  const resultsByFile: ImportResult[][] = [];
  for (const [fileIndex, file] of files.entries()) {
    await task.reportProgress(fileIndex, files.length);
    const reportFraction: ReportFraction = (fraction) =>
      task.reportProgress(fileIndex + fraction, files.length);
    resultsByFile.push(await readImportFile(file, reportFraction));
  }
  return resultsByFile.flat();
}
