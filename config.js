const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const allowedProtocols = __DEV__ ? ['https://', 'http://'] : ['https://'];

if (!allowedProtocols.some((protocol) => apiUrl.startsWith(protocol))) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with ${allowedProtocols.join(' or ')}, got "${apiUrl}"`,
  );
}

export const API_URL = apiUrl.replace(/\/$/, '');
