import type { FieldInfo } from '@/src/sysex/descriptors/descriptor';

function defineField(name: string, maxValue = 127, minValue = 0): FieldInfo {
  return { name, range: [minValue, maxValue] };
}

function listNumberedFields(name: string, count: number, maxValue?: number, minValue?: number): FieldInfo[] {
  return Array.from({ length: count }, (_, index) => defineField(`${name} ${index + 1}`, maxValue, minValue));
}

function listReservedBytes(count: number): null[] {
  return Array.from({ length: count }, () => null);
}

function listOperatorFields(operator: string): (FieldInfo | null)[] {
  const fields = [
    defineField('enable', 1),
    ...listNumberedFields('EG rate', 4),
    ...listNumberedFields('EG level', 4),
    defineField('rate scaling'),
    defineField('left depth'),
    defineField('right depth'),
    defineField('left curve', 3),
    defineField('right curve', 3),
    defineField('LFO amplitude depth'),
    defineField('LFO pitch enable', 1),
    defineField('pitch EG enable', 1),
    defineField('velocity sensitivity'),
    defineField('level'),
    defineField('feedback'),
    defineField('feedback type', 1),
    defineField('frequency mode', 1),
    defineField('coarse frequency', 31),
    defineField('fine frequency', 99),
    defineField('detune'),
  ];
  return [
    ...fields.map((field) => ({ ...field, name: `${operator} ${field.name}` })),
    ...listReservedBytes(3),
  ];
}

/** The field at each offset of the common block followed by the four operator blocks; null for a reserved byte. */
export const REFACE_DX_FIELDS: readonly (FieldInfo | null)[] = [
  ...listNumberedFields('Name character', 10, 126, 32),
  ...listReservedBytes(2),
  defineField('Transpose', 88, 40),
  defineField('Poly or mono mode', 2),
  defineField('Portamento time'),
  defineField('Pitch bend range', 88, 40),
  defineField('Algorithm', 11),
  defineField('LFO wave', 6),
  defineField('LFO speed'),
  defineField('LFO delay'),
  defineField('LFO pitch depth'),
  ...listNumberedFields('Pitch EG rate', 4),
  ...listNumberedFields('Pitch EG level', 4, 112, 16),
  ...['Effect 1', 'Effect 2'].flatMap((effect) => [
    defineField(`${effect} type`, 7),
    ...listNumberedFields(`${effect} parameter`, 2),
  ]),
  ...listReservedBytes(3),
  ...['OP1', 'OP2', 'OP3', 'OP4'].flatMap(listOperatorFields),
];
