import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';

import { getExportDirectory } from './temporaryFiles';

/** Lets `writeFile` create the file at a new path, then opens the share sheet for it. */
export const shareExport = async (
  name: string,
  mimeType: string,
  writeFile: (path: string) => Promise<void>,
): Promise<void> => {
  // One directory per export: iOS cannot move onto an existing file, and a receiver may still be reading the last one.
  const directory = `${getExportDirectory()}/${uuid.v4()}`;
  await RNFS.mkdir(directory);
  await writeFile(`${directory}/${name}`);
  await Share.open({ url: encodeURI(`file://${directory}/${name}`), type: mimeType, failOnCancel: false });
};
