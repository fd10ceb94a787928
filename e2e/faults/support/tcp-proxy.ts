import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Relays loopback connections to `target`. A `reset` fault closes both sides of a connection. A
 * `silence` fault drops its data permanently, and does not relay the closing of either side.
 */
export async function startTcpProxy(target) {
  const connections = new Set();
  const server = createServer({ allowHalfOpen: true, noDelay: true }, (clientSocket) => {
    const serverSocket = connect({ ...target, noDelay: true });
    const connection = { sockets: [clientSocket, serverSocket], isSilent: false };
    connections.add(connection);
    relayData(connection, clientSocket, serverSocket);
    relayData(connection, serverSocket, clientSocket);
  });

  function resetConnection(connection) {
    connections.delete(connection);
    for (const socket of connection.sockets) socket.destroy();
  }

  function relayData(connection, source, destination) {
    source.on('data', (chunk) => {
      if (connection.isSilent) return;
      const fault = proxy.selectFault(chunk);
      if (fault === 'reset') resetConnection(connection);
      else if (fault === 'silence') connection.isSilent = true;
      else destination.write(chunk);
    });
    source.on('end', () => connection.isSilent || destination.end());
    source.on('error', () => connection.isSilent || resetConnection(connection));
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = {
    port: server.address().port,
    selectFault: (_chunk) => undefined,
    /** Applies `fault` to each connection that carries `text`, and resolves at the first. */
    injectFaultOnText(fault, text) {
      return new Promise((resolve) => {
        proxy.selectFault = (chunk) => {
          if (!chunk.includes(text)) return undefined;
          resolve();
          return fault;
        };
      });
    },
    waitForText: (text) => proxy.injectFaultOnText(undefined, text),
    silenceConnections() {
      proxy.selectFault = () => 'silence';
      for (const connection of connections) connection.isSilent = true;
    },
    refuseConnections() {
      server.close();
      connections.forEach(resetConnection);
    },
    async clearFaults() {
      proxy.selectFault = () => undefined;
      if (!server.listening) await once(server.listen(proxy.port, '127.0.0.1'), 'listening');
    },
  };
  return proxy;
}
