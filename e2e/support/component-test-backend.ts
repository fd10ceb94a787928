import * as testData from '@potluck/server/testing/test-data';
import * as testImages from '@potluck/server/testing/test-images';
import { WebSocket } from 'ws';
import { connectToServer } from './remote-server';

export { startServerProcess } from './server-process';

/** Takes request headers like React Native's WebSocket, and reports failures only by closing. */
class NativeWebSocket extends WebSocket {
  constructor(...constructorArguments) {
    super(...constructorArguments);
    this.on('error', () => {});
  }
}

export function connectToBackend(serverProcess) {
  return {
    ...testData,
    ...testImages,
    server: connectToServer(serverProcess),
    networkGlobals: { fetch, WebSocket: NativeWebSocket },
  };
}
