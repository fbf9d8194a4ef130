import { parseTurnSettings } from './turnSettings';

const ENVIRONMENT = { TURN_URLS: 'turn:turn.example.com:3478', TURN_SECRET: 'secret' };

describe('parseTurnSettings', () => {
  it('splits a list of URLs', () => {
    const { urls } = parseTurnSettings({
      ...ENVIRONMENT,
      TURN_URLS: 'turn:a.example.com, turns:a.example.com:443?transport=tcp,',
    });

    expect(urls).toEqual(['turn:a.example.com', 'turns:a.example.com:443?transport=tcp']);
  });

  it('allows direct connections by default', () => {
    expect(parseTurnSettings(ENVIRONMENT).isRelayOnly).toBe(false);
  });

  it.each([
    [{ TURN_URLS: undefined }, 'setting TURN_URLS is missing'],
    [{ TURN_SECRET: ' ' }, 'setting TURN_SECRET is missing'],
    [{ TURN_URLS: 'turn.example.com' }, 'setting TURN_URLS contains "turn.example.com"'],
    [{ TURN_RELAY_ONLY: 'yes' }, 'setting TURN_RELAY_ONLY is "yes"'],
  ])('names the invalid setting in %j', (overrides, expectedMessage) => {
    expect(() => parseTurnSettings({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
  });
});
