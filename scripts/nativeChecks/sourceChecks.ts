import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { BLUETOOTH_ERROR_CODES, MIDI_ERROR_CODES } from '@/modules/system-midi/src/nativeErrors';
import { assertSameMembers, listFiles, PROJECT_ROOT, readText } from './support';

const MODULE_DIRECTORY = 'modules/system-midi';
const SWIFT_DIRECTORY = `${MODULE_DIRECTORY}/ios`;
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src`;

/** For each language, the interfaces of SystemMidiModule.types.ts that it implements. */
const IMPLEMENTATIONS = [
  { language: 'Swift', paths: listFiles(SWIFT_DIRECTORY, '.swift'), interfacePrefixes: ['Shared', 'Ios'] },
  { language: 'Kotlin', paths: listFiles(KOTLIN_DIRECTORY, '.kt'), interfacePrefixes: ['Shared', 'Android'] },
];

registerDynamicLanguage({ swift });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return node;
  return node.children().map(findSyntaxError).find(Boolean);
}

export function checkSwiftSyntax(): void {
  for (const path of [...listFiles('modules', '.swift'), ...listFiles('plugins', '.swift')]) {
    const errorNode = findSyntaxError(parse('swift', readText(path)).root());
    if (errorNode) throw new Error(`Syntax error at ${path}:${errorNode.range().start.line + 1}`);
  }
}

export function checkKotlinSyntax(): void {
  const result = spawnSync('ktlint', listFiles(KOTLIN_DIRECTORY, '.kt'), {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  assert(!result.error, 'ktlint must be on PATH. docs/platforms.md says how to install it.');
  assert(result.status === 0, result.stdout || result.stderr);
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Reduces a parameter list in any of the three languages to `name(first,second)`. */
function formatSignature(name: string, parameterList = ''): string {
  return `${name}(${listCaptures(parameterList, /[( ](\w+):/g).join()})`;
}

function listDeclaredMethods(interfaceNames: string[]): { name: string; signature: string }[] {
  return parse(Lang.TypeScript, readText(`${MODULE_DIRECTORY}/src/SystemMidiModule.types.ts`))
    .root()
    .findAll({ rule: { kind: 'interface_declaration' } })
    .filter((declaration) => interfaceNames.includes(declaration.field('name')?.text() ?? ''))
    .flatMap((declaration) => declaration.findAll({ rule: { kind: 'method_signature' } }))
    .map((method) => {
      const name = method.field('name')?.text() ?? '';
      return { name, signature: formatSignature(name, method.field('parameters')?.text()) };
    });
}

export function checkNameAgreement(): void {
  const adapterSource = readText(`${MODULE_DIRECTORY}/src/systemMidi.ts`);
  const moduleNames = listCaptures(adapterSource, /requireNativeModule<\w+>\('(\w+)'\)/g);
  const errorCodes: string[] = [...MIDI_ERROR_CODES, ...BLUETOOTH_ERROR_CODES];

  for (const { language, paths, interfacePrefixes } of IMPLEMENTATIONS) {
    const source = paths.map(readText).join('\n');
    assertSameMembers(`${language} module name`, listCaptures(source, /^\s*Name\("(\w+)"\)/gm), moduleNames);

    const functions = listDeclaredMethods(interfacePrefixes.map((prefix) => `${prefix}Functions`));
    const definitions = [...source.matchAll(/AsyncFunction\("(\w+)"\)[^{]*\{(?:(.*)(?: in|->)$)?/gm)];
    assertSameMembers(
      `${language} functions`,
      definitions.map(([, name, parameterList]) => formatSignature(name, parameterList)),
      functions.map(({ signature }) => signature),
    );

    const events = listDeclaredMethods(interfacePrefixes.map((prefix) => `${prefix}Events`));
    const eventNames = events.map(({ name }) => name);
    const eventList = listCaptures(source, /^\s*Events\(([^)]*)\)/gm).join();
    assertSameMembers(`${language} declared events`, listCaptures(eventList, /"(\w+)"/g), eventNames);
    assertSameMembers(
      `${language} sent events`,
      listCaptures(source, /(?:send|emit)Event\("(\w+)"/g),
      eventNames,
    );

    const thrownCodes = listCaptures(source, /createCodedError\("(\w+)"/g);
    const unknownCodes = thrownCodes.filter((code) => !errorCodes.includes(code));
    assertSameMembers(`${language} error codes`, unknownCodes, []);
  }
}
