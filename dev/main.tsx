import {createRoot} from 'react-dom/client';
import {createApp} from '../app/createApp';
import {exposeAutomation} from './preview/automation';
import {applyControlValues} from './preview/controls';
import {createPreviewNavigator} from './preview/createPreviewNavigator';
import {Panel} from './preview/Panel';
import {PreviewApp} from './preview/PreviewApp';
import {startTextScaling} from './preview/textScale';
import {loadSamples} from './samples/loadSamples';
import {createStandIns} from './stand-ins/createStandIns';

// The address bar holds the simulation, such as ?data=empty&network=none.
const query = new URLSearchParams(window.parent.location.search);
applyControlValues(query);
startTextScaling();

const navigator = createPreviewNavigator();
const services = await createStandIns(navigator);
const app = createApp(services);
exposeAutomation(app);
navigator.start(app);
createRoot(document.getElementById('root')!).render(
  <PreviewApp app={app} navigator={navigator} />,
);

// phone.html also opens by itself, with no page around it.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  const container = document.createElement('div');
  container.style.display = 'contents';
  panelElement.replaceChildren(container);
  createRoot(container).render(<Panel />);
}

app.persistence.loaded.then(async () => {
  await loadSamples(app.store, services);
  document.body.dataset.ready = 'true';
});
app.persistence.status.subscribe(status => {
  if (status.kind === 'loadFailed') {
    document.body.dataset.ready = 'true';
  }
});
