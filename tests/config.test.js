const loadApiUrl = ({ url, isDevelopment }) => {
  jest.resetModules();
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_API_URL = url;
  return require('../config').API_URL;
};

afterEach(() => jest.restoreAllMocks());

test.each(['https://api.example.com', 'https://api.example.com/'])(
  'a release reads "%s" as an address without a trailing slash',
  (url) => {
    expect(loadApiUrl({ url, isDevelopment: false })).toBe('https://api.example.com');
  },
);

test.each(['http://api.example.com', 'http://localhost:8000', 'api.example.com', ''])(
  'a release refuses "%s"',
  (url) => {
    expect(() => loadApiUrl({ url, isDevelopment: false })).toThrow(
      `EXPO_PUBLIC_API_URL must start with https://, got "${url}"`,
    );
  },
);

test('a development build accepts an http address', () => {
  const apiUrl = loadApiUrl({ url: 'http://localhost:8000', isDevelopment: true });

  expect(apiUrl).toBe('http://localhost:8000');
});
