const loadApiUrl = ({ url, isDevelopment }) => {
  jest.resetModules();
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_API_URL = url;
  return require('../config').API_URL;
};

afterEach(() => jest.restoreAllMocks());

test('a release accepts an https address and drops its trailing slash', () => {
  const apiUrl = loadApiUrl({ url: 'https://api.example.com/', isDevelopment: false });

  expect(apiUrl).toBe('https://api.example.com');
});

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
