import { readFileSync } from 'node:fs';
import { ALL_FORMATS } from '@/src/sysex/formats/allFormats';
import { listInstruments } from '@/src/sysex/instruments/instruments';
import { INSTRUMENT_FEATURES } from '../instrumentFeatures';

/** Returns the rows of the table under a heading of docs/formats.md, without its separator and its padding. */
function readTableRows(heading: string) {
  const section = readFileSync('docs/formats.md', 'utf8')
    .split(/^## /m)
    .find((text) => text.startsWith(heading))!;
  return section.match(/^\| [^-].*/gm)!.map((row) => row.replace(/ +/g, ' '));
}

const formatRow = (cells: string[]) => `| ${cells.join(' | ')} |`.replace(/ +/g, ' ');

it('lists the capabilities of every registered instrument', () => {
  expect(readTableRows('Capabilities')).toEqual([
    formatRow(['Instrument', ...INSTRUMENT_FEATURES.map(({ label }) => label)]),
    ...listInstruments().map((instrument) =>
      formatRow([
        `${instrument.manufacturer} ${instrument.name}`,
        ...INSTRUMENT_FEATURES.map(({ isSupported }) => (isSupported(instrument) ? '✓' : '')),
      ]),
    ),
  ]);
});

it('lists the label, gap, evidence and sources of every registered format', () => {
  expect(readTableRows('Sources').slice(1)).toEqual(
    ALL_FORMATS.map((format) =>
      formatRow([
        `\`${format.id}\``,
        format.recognition + (format.hasCommunityNames ? ', names community' : ''),
        `${format.gap.ms} ms ${format.gap.source}`,
        format.isCheckedOnRealDump ? 'yes' : '**no**',
        format.sources.join('; '),
      ]),
    ),
  );
});
