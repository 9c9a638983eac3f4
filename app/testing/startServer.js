const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async () => {
  const { launchServer } = requireTypeScript('../../testing/launchServer.ts', __filename);
  globalThis.server = await launchServer();
  process.env.EXPO_PUBLIC_SERVER_URL = globalThis.server.url;
};
