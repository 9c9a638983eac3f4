export const { fetch } = globalThis;
