import { parseApiUrl } from './environment';

test('a release build refuses an http address', () => {
  expect(() => parseApiUrl('http://api.example.com', true)).toThrow('starting with https://');
});

test('a development build accepts an http address, without its trailing slash', () => {
  expect(parseApiUrl('http://localhost:8000/', false)).toBe('http://localhost:8000');
});

test('a missing address names the variable', () => {
  expect(() => parseApiUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL');
});
