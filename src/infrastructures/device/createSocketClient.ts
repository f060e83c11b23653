import { NativeModules, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import type { SocketClient } from '../../clients/socketClient';

type Socket = InstanceType<typeof TcpSocket.Socket>;

const CONNECT_TIMEOUT_MS = 15_000;

/**
 * iOS starts TLS only once no read is pending, so the read after the STARTTLS reply must not be queued. The native
 * module is called directly, because `Socket.pause` would also withhold that reply. On Android, our patch stops the
 * reader instead.
 */
const setIosReadsPaused = (socket: Socket, isPaused: boolean): void => {
  if (Platform.OS !== 'ios') return;
  const socketId = (socket as unknown as { _id: number })._id;
  NativeModules.TcpSockets[isPaused ? 'pause' : 'resume'](socketId);
};

/** Never passes `ca`, which turns off verification on iOS. Android's host-name check comes from our patch. */
export const createSocketClient = (): SocketClient => ({
  openConnection: ({ host, port, useTls }, listener) => {
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
    let socket: Socket = useTls ? TcpSocket.connectTLS(options) : new TcpSocket.Socket().connect(options);
    // Android throws natively on a call for a closed socket.
    let isClosed = false;

    const handleClose = (error?: Error): void => {
      isClosed = true;
      listener.onClose(error);
    };

    const addListeners = (): void => {
      socket.setEncoding('utf8');
      socket.on('data', (data) => listener.onData(String(data)));
      socket.on('error', handleClose);
      socket.on('end', () => handleClose());
      socket.on('close', () => handleClose());
    };
    addListeners();

    return {
      writeText: (text) => {
        if (!isClosed) socket.write(text, 'utf8');
      },
      prepareTlsUpgrade: () => {
        if (!isClosed) setIosReadsPaused(socket, true);
      },
      upgradeToTls: () => {
        if (isClosed) return;
        // Both objects receive the native events from now on, so only the new one may forward data.
        socket.removeAllListeners('data');
        socket = new TcpSocket.TLSSocket(socket);
        addListeners();
        setIosReadsPaused(socket, false);
      },
      closeConnection: () => {
        if (!isClosed) socket.destroy();
        isClosed = true;
      },
    };
  },
});
