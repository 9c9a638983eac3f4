/** The built web app talks to the server that serves it, whatever was set when it was built. */
export const serverAddress: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
