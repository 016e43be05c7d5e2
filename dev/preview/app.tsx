import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createSocketPushGateway } from '../../src/services/push/createSocketPushGateway';
import {
  createFakePushGateway,
  type FakePushGateway,
} from '../device/createFakePushGateway';
import './app.css';
import { createPreviewAdapters } from './createPreviewAdapters';
import { createPreviewDevice } from './createPreviewDevice';
import { API_PREFIX, READY_EVENT } from './previewContract';
import { simulateBackButton } from './simulateBackButton';
import { simulateFontScale } from './simulateFontScale';

const device = createPreviewDevice();
simulateFontScale(device);
const services = createServices(await createPreviewAdapters(device), {
  apiUrl: `${location.origin}${API_PREFIX}`,
  createPushGateway: (core, deviceService) =>
    createFakePushGateway(core, createSocketPushGateway(core, deviceService)),
});

window.preview = {
  device,
  pressBack: simulateBackButton(),
  async readStorage() {
    const { storage } = services.adapters;
    const keys = await storage.getAllKeys();
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return [...keys, ...values].join();
  },
  async emitFakePush() {
    const [item] = (await services.api.get('/news')).items;
    if (item)
      await (services.pushGateway as FakePushGateway).emitNewsPush(item);
  },
};
parent.dispatchEvent(new CustomEvent(READY_EVENT, { detail: window }));

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
