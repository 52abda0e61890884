import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { runExpo } from './runExpo';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'handseal-export-'));
const EXPORT_COMMAND = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
// React Native has no Hermes compiler for Linux on Arm.
const BYTECODE_ARGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Returns paths from the repository's root, such as `/src/App.tsx`. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
    .map((source: string) => source.replace(ROOT_DIRECTORY, ''));
}

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

it('refuses to export with an HTTP address', async () => {
  await expect(runExpo(ROOT_DIRECTORY, EXPORT_COMMAND, 'http://api.example.com')).rejects.toThrow(
    'requires an https://',
  );
});

describe('the production entry', () => {
  beforeAll(() => runExpo(ROOT_DIRECTORY, [...EXPORT_COMMAND, ...BYTECODE_ARGS]));

  describe.each(['ios', 'android'])('on %s', (platform) => {
    it('contains the app, the device services and the PDF viewer', () => {
      expect(listBundledSources(platform)).toEqual(
        expect.arrayContaining([
          '/src/App.tsx',
          '/src/services/deviceServices.ts',
          '/assets/generated/pdf-viewer.html',
        ]),
      );
    });

    it('contains nothing from dev/, e2e/ or the tests', () => {
      const devSources = listBundledSources(platform).filter((source) =>
        /^\/(dev|e2e|tests)\/|^\/src\/.*\.test\./.test(source),
      );

      expect(devSources).toEqual([]);
    });
  });
});
