import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { RowcallRoot } from './src/main';

AppRegistry.registerComponent(appName, () => RowcallRoot);
