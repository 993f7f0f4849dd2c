import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { describeByte } from '../describeByte';

test('describes a byte by its patch and field', () => {
  const inspection = inspectMessages([buildDx7Bank({ names: ['A', 'BELL'] })]);
  expect(describeByte(inspection, 0, 124 + 128)).toMatch(/^0x00FC · 02 BELL · Name character 1 · value 66$/);
});
