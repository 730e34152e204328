import * as fc from 'fast-check';

import { createPersistence } from '@/stores/persistence';
import { STORED_VALUES } from '@/stores/stored-values';

import { createStandInServices } from '../../dev/stand-ins/create-stand-in-services';
import { createSimulatedDevice } from '../../dev/stand-ins/device-state';
import { SEEDED_RUNS } from '../support/geo-arbitraries';

const { language } = STORED_VALUES;

function createTestPersistence(setup = {}) {
  const services = createStandInServices(createSimulatedDevice(setup));
  return { services, persistence: createPersistence(services) };
}

describe('readValue', () => {
  it('returns a valid value or rejects, and never reports absence, for any stored string', async () => {
    const envelope = fc.jsonValue().map((value) => JSON.stringify({ formatVersion: 1, value }));
    const storedText = fc.oneof(fc.string(), fc.json(), envelope);
    const anyStoredValue = fc.constantFrom(...Object.values(STORED_VALUES));

    await fc.assert(
      fc.asyncProperty(anyStoredValue, storedText, async (storedValue, text) => {
        const { storage, key, schema } = storedValue;
        const { persistence } = createTestPersistence({ [storage]: { [key]: text } });

        const isClean = await persistence.readValue(storedValue).then(
          (value) => schema.safeParse(value).success,
          (error) => error instanceof Error,
        );
        expect(isClean).toBe(true);
      }),
      SEEDED_RUNS,
    );
  });

  it('rejects a value of a later format version', async () => {
    const { persistence } = createTestPersistence({
      settingsStorage: { language: '{"formatVersion":2,"value":"it"}' },
    });
    await expect(persistence.readValue(language)).rejects.toThrow();
  });
});

describe('writeValue', () => {
  it('keeps the last of several overlapping writes', async () => {
    const { persistence } = createTestPersistence();

    await Promise.all(['it', 'de', 'en'].map((value) => persistence.writeValue(language, value)));

    expect(await persistence.readValue(language)).toBe('en');
  });

  it('keeps the later value when an earlier write completes after it', async () => {
    const { persistence, services } = createTestPersistence();
    const { setItem } = services.settingsStorage;
    let resumeFirstWrite;
    jest.spyOn(services.settingsStorage, 'setItem').mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => (resumeFirstWrite = resolve));
      await setItem(key, text);
    });

    const firstWrite = persistence.writeValue(language, 'it');
    await persistence.writeValue(language, 'de');
    resumeFirstWrite();
    await firstWrite;

    expect(await persistence.readValue(language)).toBe('de');
  });
});
