import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Every call to the native module, in order. */
export const socketCalls = [];

const METHOD_NAMES = ['connect', 'startTLS', 'write', 'pause', 'resume', 'end', 'destroy'];

/** Emits a native event for the socket of the latest call. */
export const emitSocketEvent = (eventName, payload = {}) =>
  DeviceEventEmitter.emit(eventName, { id: socketCalls.at(-1).socketId, ...payload });

NativeModules.TcpSockets = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  ...Object.fromEntries(
    METHOD_NAMES.map((method) => [method, (socketId, ...args) => socketCalls.push({ method, socketId, args })]),
  ),
};
