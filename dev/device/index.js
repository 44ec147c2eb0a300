// mysql2 and ssh2 need these globals when they load.
import '../../src/native/node/install-globals';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { createDeviceServices } from '../../src/native/create-device-services';
import { createFakeBilling } from '../fake-billing';
import { DEV_PORTS } from '../ports';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  apiBaseUrl: `http://127.0.0.1:${DEV_PORTS.api}`,
  billing: createFakeBilling(deviceServices.keyValueStorage),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
