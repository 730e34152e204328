import createConfig from '../../app.config';

function readRoutingUrl(environmentValue: string | undefined): unknown {
  jest.replaceProperty(process, 'env', { ...process.env, ROUTING_URL: environmentValue });
  return createConfig().extra?.routingUrl;
}

afterEach(() => jest.restoreAllMocks());

describe('ROUTING_URL', () => {
  it.each([undefined, ''])('configures no routing service when it is %j', (value) => {
    expect(readRoutingUrl(value)).toBeUndefined();
  });

  it.each([
    ['https://routing.example.org', 'https://routing.example.org'],
    ['https://routing.example.org/', 'https://routing.example.org'],
    ['HTTPS://Example.org:8443/osrm/', 'https://example.org:8443/osrm'],
  ])('normalises %s to %s', (value, expectedUrl) => {
    expect(readRoutingUrl(value)).toBe(expectedUrl);
  });

  it.each(['http://routing.example.org', 'routing.example.org', 'https://'])(
    'rejects %s, which is not an HTTPS URL',
    (value) => {
      expect(() => readRoutingUrl(value)).toThrow('ROUTING_URL must be an https:// URL');
    },
  );

  it.each([
    'https://user:password@routing.example.org',
    'https://routing.example.org?key=1',
    'https://routing.example.org#osrm',
  ])('rejects %s, which is not a base URL', (value) => {
    expect(() => readRoutingUrl(value)).toThrow('ROUTING_URL must not contain');
  });
});
