export type SocketTarget = { host: string; port: number; useTls: boolean };

export type SocketListener = {
  onData: (text: string) => void;
  /** Called when the connection fails or ends, possibly more than once. */
  onClose: (error?: Error) => void;
};

/** Every method does nothing once the connection is closed. */
export type SocketConnection = {
  writeText: (text: string) => void;
  /** Must be called before writing the command that requests an upgrade. */
  prepareTlsUpgrade: () => void;
  /** Later writes are sent only over the verified connection. A failed handshake calls `onClose`. */
  upgradeToTls: () => void;
  closeConnection: () => void;
};

/** TLS always verifies both the certificate chain and the host name. */
export type SocketClient = { openConnection: (target: SocketTarget, listener: SocketListener) => SocketConnection };
