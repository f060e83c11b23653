import { toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';

import type { FileSharer } from '../../clients/fileSharer';
import { shareExport } from './shareExport';

export const createFileSharer = (): FileSharer => ({
  shareFile: ({ name, mimeType, bytes }) =>
    shareExport(name, mimeType, (path) => RNFS.writeFile(path, toBase64(bytes), 'base64')),
});
