import net from 'node:net';
import tls from 'node:tls';

/** The `SocketClient` interface over Node's sockets. It trusts only `trustedCertificates`. */
export const createNodeSocketClient = (trustedCertificates) => ({
  openConnection: ({ host, port, useTls }, listener) => {
    if (host !== '127.0.0.1') throw new Error(`Tests connect only to 127.0.0.1, not ${host}`);
    const addListeners = (target) =>
      target
        .on('data', (data) => listener.onData(data.toString()))
        .on('error', listener.onClose)
        .on('close', () => listener.onClose());
    const tlsOptions = { host, ca: trustedCertificates };
    let socket = addListeners(useTls ? tls.connect({ ...tlsOptions, port }) : net.connect({ host, port }));

    return {
      writeText: (text) => socket.writable && socket.write(text),
      prepareTlsUpgrade: () => undefined,
      upgradeToTls: () => {
        socket = addListeners(
          tls.connect({ ...tlsOptions, socket: socket.removeAllListeners('data').removeAllListeners('close') }),
        );
      },
      closeConnection: () => socket.destroy(),
    };
  },
});
