// mysql2 and ssh2 need these globals when they load.
import './src/native/node/install-globals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDeviceServices } from './src/native/create-device-services';

const services = createDeviceServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
