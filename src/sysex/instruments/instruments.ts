import type { PatchKind, SysexFormat } from '../descriptors/descriptor';
import type { FormatCapabilities, RequestPreset } from '../descriptors/instrumentDescriptor';
import { ALL_FORMATS } from '../formats/allFormats';
import { getWritableLength } from '../patches/names';

export interface Instrument {
  id: string;
  manufacturer: string;
  name: string;
  /** Holds the recognition label, the gap and the sources. */
  format: SysexFormat;
  capabilities: FormatCapabilities;
  setupSteps: readonly string[];
  panelSteps: readonly string[];
  requests: readonly RequestPreset[];
  /** Empty when the instrument cannot be backed up by request. */
  backup: readonly RequestPreset[];
  backupOmits: string | null;
}

interface KindUse {
  kind: PatchKind;
  isSingle: boolean;
  isInEditBuffer: boolean;
}

function listKindUses({ messageTypes, dumpLayouts = [], patchKinds = [] }: SysexFormat): KindUse[] {
  const types = [...messageTypes, ...dumpLayouts.flatMap(({ parts }) => parts.flatMap((part) => part.types))];
  const recordUses = types.flatMap(({ records, effect }) => {
    if (typeof records !== 'object') return [];
    const isSingle = records.length === 1 && (records[0].count ?? 1) === 1;
    return records.map(({ kind }) => ({
      kind,
      isSingle,
      isInEditBuffer: isSingle && effect === 'edit-buffer',
    }));
  });
  const layoutUses = dumpLayouts.flatMap(({ patch, parts }) => {
    const dataParts = parts.filter((part) => part.dataLength !== undefined);
    const isInEditBuffer = dataParts.every((part) => part.types[0].effect === 'edit-buffer');
    return patch ? [{ kind: patch, isSingle: true, isInEditBuffer }] : [];
  });
  const declaredUses = patchKinds.map((kind) => ({ kind, isSingle: false, isInEditBuffer: false }));
  return [...recordUses, ...layoutUses, ...declaredUses];
}

/** Returns what the app can do with at least one patch kind or message type of a format. */
function getFormatCapabilities(format: SysexFormat): FormatCapabilities {
  const uses = listKindUses(format);
  return {
    hasPatchNames: uses.some(({ kind }) => kind.name),
    hasChecksum: format.messageTypes.some(({ checksum }) => typeof checksum === 'object'),
    hasDeviceChannel: format.messageTypes.some(({ device = format.device }) => device),
    canExtract: uses.some(({ kind, isSingle }) => isSingle || kind.buildSingle || kind.buildEditBuffer),
    canRename: uses.some(({ kind }) => getWritableLength(kind.name) > 0),
    canConvertToEditBuffer: uses.some(({ kind, isInEditBuffer }) => isInEditBuffer || kind.buildEditBuffer),
    canFindDuplicates: uses.length > 0,
  };
}

let instruments: Instrument[] | null = null;

/** Lists the instruments of all formats, in the order of the registry. */
export function listInstruments(): readonly Instrument[] {
  instruments ??= ALL_FORMATS.flatMap((format) => {
    const capabilities = getFormatCapabilities(format);
    return (format.instruments ?? [{ id: format.id, name: format.model }]).map((definition) => ({
      id: definition.id,
      manufacturer: format.manufacturer,
      name: definition.name,
      format,
      capabilities: { ...capabilities, ...definition.capabilities },
      setupSteps: definition.setupSteps ?? [],
      panelSteps: definition.panelSteps ?? [],
      requests: definition.requests ?? [],
      backup: definition.backup ?? [],
      backupOmits: definition.backupOmits ?? null,
    }));
  });
  return instruments;
}

export function findInstrument(instrumentId: string): Instrument | null {
  return listInstruments().find((instrument) => instrument.id === instrumentId) ?? null;
}
