/** `npm run phone` sets it. `metro.config.js` refuses to bundle a release without an https one. */
export const serverAddress: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? 'http://127.0.0.1:4000';
