import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './check-bundles';

const PLATFORMS = ['ios', 'android'];
const APP_SOURCES = ['/index.tsx', '/src/app.tsx'];

let outputDirectory: string;

function writeOutputFile(fileName: string, contents: string | Buffer): void {
  writeFileSync(path.join(outputDirectory, fileName), contents);
}

function writeMetadata(platforms: string[]): void {
  const entries = platforms.map((platform) => [
    platform,
    { bundle: `${platform}.hbc`, assets: [{ path: `${platform}-font`, ext: 'ttf' }] },
  ]);
  writeOutputFile('metadata.json', JSON.stringify({ fileMetadata: Object.fromEntries(entries) }));
}

function writeSourceMap(platform: string, sources: string[]): void {
  writeOutputFile(`${platform}.hbc.map`, JSON.stringify({ sources }));
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'check-bundles-'));
  writeMetadata(PLATFORMS);
  for (const platform of PLATFORMS) {
    writeOutputFile(`${platform}.hbc`, Buffer.alloc(200_000));
    writeOutputFile(`${platform}-font`, Buffer.alloc(50_000));
    writeSourceMap(platform, APP_SOURCES);
  }
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('reports the size of the iOS bytecode and assets', () => {
  expect(checkBundles(outputDirectory)).toBe('iOS bytecode and assets: 0.25 MB (limit 6.50 MB)');
});

it('accepts exactly 6.5 MB', () => {
  writeOutputFile('ios.hbc', Buffer.alloc(6_450_000));

  expect(() => checkBundles(outputDirectory)).not.toThrow();
});

it('fails above 6.5 MB', () => {
  writeOutputFile('ios.hbc', Buffer.alloc(6_450_001));

  expect(() => checkBundles(outputDirectory)).toThrow('above the limit of 6.50 MB');
});

it("ignores a dependency's dev and test directories", () => {
  writeSourceMap('ios', [...APP_SOURCES, '/node_modules/a/dev/a.js', '/node_modules/b/test/b.js']);

  expect(() => checkBundles(outputDirectory)).not.toThrow();
});

describe.each(PLATFORMS)('%s export', (platform) => {
  it.each(['/dev/index.tsx', '/test/support/setup.ts'])('fails when it contains %s', (source) => {
    writeSourceMap(platform, [...APP_SOURCES, source]);

    expect(() => checkBundles(outputDirectory)).toThrow(`${platform} bundle contains ${source}`);
  });

  it('fails when it lists no file from src/', () => {
    writeSourceMap(platform, ['/node_modules/a/src/index.js']);

    expect(() => checkBundles(outputDirectory)).toThrow(`${platform} source map lists no file`);
  });

  it('fails when metadata.json omits it', () => {
    writeMetadata(PLATFORMS.filter((otherPlatform) => otherPlatform !== platform));

    expect(() => checkBundles(outputDirectory)).toThrow(`lists no ${platform} bundle`);
  });

  it.each([`${platform}.hbc`, `${platform}.hbc.map`])('fails when %s is missing', (fileName) => {
    rmSync(path.join(outputDirectory, fileName));

    expect(() => checkBundles(outputDirectory)).toThrow(`${fileName} is missing`);
  });
});
