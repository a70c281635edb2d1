import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => jest.requireActual('../../../dev/testing/expoSecureStore'));

const TOKENS = { accessToken: 'a', refreshToken: 'r' };

test('saved tokens are loaded', async () => {
  await tokenStorage.save(TOKENS);

  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await tokenStorage.save(TOKENS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});
