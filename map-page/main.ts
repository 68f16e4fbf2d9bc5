import { listenForScenes, postToApp } from './bridge';
import { MapView } from './mapView';

let view: MapView | undefined;

listenForScenes((scene) => {
  document.body.classList.add('has-scene');
  if (view) view.showScene(scene);
  else view = new MapView(scene);
});

// Labels are measured before they are placed, so their font has to be decoded first.
const fontLoads = Array.from(document.fonts, (font) => font.load());
void Promise.allSettled(fontLoads).then(() => postToApp({ type: 'ready' }));
