import { createMemoryFiles } from '../../../test/files';
import { pickReport } from './pick-report';

const MAX_BYTE_COUNT = 20 * 1024 * 1024;

function pickFile(nextPickedFile) {
  return pickReport(Object.assign(createMemoryFiles(), { nextPickedFile }));
}

it('accepts a PDF by its content, whatever its name', async () => {
  const { report } = await pickFile({ name: 'document:41', text: '%PDF-1.7' });

  expect(report).toMatchObject({ name: 'Chosen PDF', byteCount: 8 });
});

it.each(['GIF89a', ''])('rejects a file named .pdf whose content is "%s"', async (text) => {
  const { errorMessage } = await pickFile({ name: 'report.pdf', text });

  expect(errorMessage).toMatch(/isn't a PDF/);
});

it('accepts a PDF of exactly 20 MiB', async () => {
  const { report } = await pickFile({ name: 'report.pdf', text: '%PDF-'.padEnd(MAX_BYTE_COUNT) });

  expect(report.byteCount).toBe(MAX_BYTE_COUNT);
});

it('rejects a PDF that is one byte over the limit', async () => {
  const pick = await pickFile({ name: 'report.pdf', text: '%PDF-'.padEnd(MAX_BYTE_COUNT + 1) });

  expect(pick).toEqual({ errorMessage: 'That file is 21.0 MB. Choose a PDF of up to 20 MB.' });
});

it('returns null for a cancelled pick', async () => {
  expect(await pickFile(null)).toBeNull();
});
