/** The real server, and the functions of `@potluck/server/testing/test-data`. */
export const { server, addLinkGuest, addTestGuest, createTestEvent, generatePhone, signInUser } =
  globalThis.testBackend;
