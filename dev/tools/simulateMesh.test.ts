import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let directory;

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'simulate-mesh-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

it('names a trace file that is not JSON', () => {
  const tracePath = join(directory, 'truncated.json');
  writeFileSync(tracePath, '{"phoneCount":');

  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'simulateMesh.ts'), tracePath],
    {
      encoding: 'utf8',
    },
  );

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Cannot read the trace "${tracePath}": `),
  });
});
