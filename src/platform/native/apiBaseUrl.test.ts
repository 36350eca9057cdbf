import { parseApiBaseUrl } from './apiBaseUrl';

describe('parseApiBaseUrl', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    ['https://api.example.com:8443/constancia/', 'https://api.example.com:8443/constancia'],
  ])('accepts %s', (apiUrl, expectedBaseUrl) => {
    expect(parseApiBaseUrl(apiUrl)).toBe(expectedBaseUrl);
  });

  it.each([
    undefined,
    '',
    'https://',
    'api.example.com',
    'http://api.example.com',
    'http://localhost:3000',
    'http://example.com/https://example.com',
    'https://user@api.example.com',
    'https://api.example.com?tenant=1',
  ])('refuses %s', (apiUrl) => {
    expect(() => parseApiBaseUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  });
});
