/** The real server, and the functions of `@potluck/server/testing`. */
export const {
  server,
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
  uploadTestPhoto,
} = globalThis.testBackend;
