import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildAssets, createAssets } from './assets';

const SOURCE_DIRECTORY = join(__dirname, '../../data');
const ASSET_DIRECTORY = join(__dirname, '../../assets/data');

const HEADER =
  'id,name,address,city,province,region,lat,lon,kind,also_serves,restriction,position_precision';
const FIRST_ROW =
  'IT-FC-001,Ospedale Uno,"Via Roma, 1",Forlì,FC,Emilia-Romagna,44.2,12.01,general,,,verified';
const SECOND_ROW =
  'IT-MI-001,Ospedale Due,,Milano,MI,Lombardia,45.46,9.19,pediatric,obstetric,eye,geocoded';
const CATALOG_CSV = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');
const TOWNS_CSV = 'name,other_name,province,population,lat,lon\nMilano,,MI,1349930,45.4643,9.1895';

let directory: string;

function readDirectory(path: string) {
  return Object.fromEntries(
    readdirSync(path).map((fileName) => [fileName, readFileSync(join(path, fileName), 'utf8')]),
  );
}

function writeSource(fileName: string, content: string | Buffer) {
  writeFileSync(join(directory, fileName), content);
}

function createCatalog(csv: string | Buffer) {
  writeSource('emergency-rooms.csv', csv);
  return JSON.parse(createAssets(directory)['catalog.json'] ?? '');
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'build-data-'));
  cpSync(SOURCE_DIRECTORY, directory, { recursive: true });
  writeSource('emergency-rooms.csv', CATALOG_CSV);
  writeSource('towns.csv', TOWNS_CSV);
  writeSource('town-aliases.csv', 'name,alias\nMilano,Mailand');
  writeSource('catalog-meta.json', '{"version":"2030.2","builtAt":"2030-06-01","dataYear":2029}');
});

afterEach(() => rmSync(directory, { recursive: true }));

it('keeps assets/data in step with data (if not, run `npm run build:data`)', () => {
  const expectedAssets = createAssets(SOURCE_DIRECTORY);
  const assets = readDirectory(ASSET_DIRECTORY);
  const staleFileNames = Object.keys({ ...expectedAssets, ...assets }).filter(
    (fileName) => assets[fileName] !== expectedAssets[fileName],
  );
  expect(staleFileNames).toEqual([]);
});

describe('catalog', () => {
  it('turns a row into a facility', () => {
    expect(createCatalog(CATALOG_CSV).facilities[0]).toEqual({
      id: 'IT-FC-001',
      name: 'Ospedale Uno',
      address: 'Via Roma, 1',
      city: 'Forlì',
      province: 'FC',
      region: 'Emilia-Romagna',
      lat: 44.2,
      lon: 12.01,
      kind: 'general',
      alsoServes: null,
      restriction: null,
      positionPrecision: 'verified',
      catalogVersion: '2030.2',
    });
  });

  it('adds the row count to the metadata', () => {
    expect(createCatalog(CATALOG_CSV).meta).toEqual({
      version: '2030.2',
      builtAt: '2030-06-01',
      dataYear: 2029,
      count: 2,
    });
  });
});

describe('a file saved by a spreadsheet', () => {
  const semicolonCsv = CATALOG_CSV.replaceAll(',', ';').replace('"Via Roma; 1"', 'Via Roma, 1');

  it.each([
    ['semicolons', semicolonCsv],
    ['semicolons and decimal commas', semicolonCsv.replaceAll('.', ',')],
    ['quoted decimal commas', CATALOG_CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['a BOM', `\uFEFF${CATALOG_CSV}`],
    ['CRLF', CATALOG_CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', CATALOG_CSV.replace('\n', '\r\n')],
    ['blank rows', `\n${semicolonCsv.replaceAll('\n', '\n\n;;;;;;;;;;;\n')}\n\n`],
    ['padded cells', CATALOG_CSV.replace('Milano', ' Milano\u00a0')],
    ['decomposed accents', CATALOG_CSV.normalize('NFD')],
    ['another row order', [HEADER, SECOND_ROW, FIRST_ROW].join('\n')],
  ])('gives the same catalog with %s', (_name, csv) => {
    expect(createCatalog(csv)).toEqual(createCatalog(CATALOG_CSV));
  });
});

describe('an invalid source', () => {
  it.each([
    ['a duplicate id', 'IT-MI-001', 'IT-FC-001', 'row 3, column id: "IT-FC-001" duplicates row 2'],
    ['an unknown kind', 'pediatric', 'dental', 'row 3, column kind: expected one of'],
    ['an unknown restriction', 'eye', 'ear', 'row 3, column restriction: expected one of'],
    ['an empty name', 'Ospedale Due', '', 'row 3, column name: expected a value'],
    ['an empty latitude', '45.46', '', 'row 3, column lat: expected decimal degrees'],
    ['a double-encoded accent', 'Forlì', 'ForlÃ¬', 'row 2, column city: expected text with no'],
    ['a lost accent', 'Forlì', 'Forl?', 'row 2, column city: expected text with no'],
    ['swapped coordinates', '45.46,9.19', '9.19,45.46', 'row 3, column lat/lon: 9.19, 45.46 is'],
    ['a point in San Marino', '44.2,12.01', '43.94,12.45', 'row 2, column lat/lon'],
    ['a missing column', ',kind,', ',type,', 'row 1, column kind: expected once'],
    ['an unquoted delimiter', '"Via Roma, 1"', 'Via Roma, 1', 'row 2, column 13: expected 12'],
    ['an unclosed quote', 'Ospedale Due', '"Ospedale Due', 'row 3: Quoted field unterminated'],
  ])('names the row and column of %s', (_name, validText, invalidText, expectedMessage) => {
    const csv = CATALOG_CSV.replace(validText, invalidText);
    expect(() => createCatalog(csv)).toThrow(`emergency-rooms.csv, ${expectedMessage}`);
  });

  it('names the first broken character of a file that is not UTF-8', () => {
    expect(() => createCatalog(Buffer.from(CATALOG_CSV, 'latin1'))).toThrow('row 2, column city');
  });

  it('counts blank rows, as a spreadsheet does', () => {
    const csv = [HEADER, '', FIRST_ROW, '', FIRST_ROW].join('\n');
    expect(() => createCatalog(csv)).toThrow('row 5, column id');
  });

  it('rejects a table with no rows', () => {
    expect(() => createCatalog(HEADER)).toThrow('emergency-rooms.csv: no data rows');
  });

  it('rejects a population with a thousands separator', () => {
    writeSource('towns.csv', TOWNS_CSV.replace('1349930', '1.349.930'));
    expect(() => createAssets(directory)).toThrow('towns.csv, row 2, column population');
  });

  it('rejects an alias of an unknown town', () => {
    writeSource('town-aliases.csv', 'name,alias\nMilan,Mailand');
    expect(() => createAssets(directory)).toThrow('town-aliases.csv, row 2, column name');
  });

  it('rejects a build date that is not an ISO date', () => {
    writeSource('catalog-meta.json', '{"version":"1","builtAt":"01/06/2030","dataYear":2029}');
    expect(() => createAssets(directory)).toThrow(/catalog-meta.json.*builtAt/s);
  });

  it('leaves the old assets whole', () => {
    const outputDirectory = join(directory, 'output');
    buildAssets(directory, outputDirectory);
    const oldAssets = readDirectory(outputDirectory);
    writeSource('emergency-rooms.csv', [HEADER, FIRST_ROW].join('\n'));
    writeSource('towns.csv', TOWNS_CSV.replace('45.4643', '54.4643'));

    expect(() => buildAssets(directory, outputDirectory)).toThrow();

    expect(readDirectory(outputDirectory)).toEqual(oldAssets);
  });
});
