import {createRoot} from 'react-dom/client';
import {App} from '../../src/App.jsx';
import {followPanel} from './panel/panel-channel.js';
import {Panel} from './panel/Panel.jsx';
import {createBrowserDevice} from './stand-ins/index.js';
import './page.css';

const WIDE_ENOUGH_FOR_PANEL = 800;

const apiUrl = await (await fetch('/api-address')).text();
const isPanelPage = location.pathname === '/dev';
const isWide = innerWidth >= WIDE_ENOUGH_FOR_PANEL;
const show = (id, element) =>
  createRoot(document.getElementById(id)).render(element);

if (isPanelPage || isWide) {
  document.body.className = isPanelPage ? 'panel-only' : 'wide';
  show('panel', <Panel apiUrl={apiUrl} />);
}
if (!isPanelPage) {
  followPanel();
  show('phone', <App device={createBrowserDevice(apiUrl)} />);
}
