import { LatLngBounds, LayerGroup, Map as LeafletMap, type GridLayer, type LatLng } from 'leaflet';
import { createElement as createIcon, MapPin, Minus, Plus, Scan, type IconNode } from 'lucide';

import type { Coordinates } from '@/core/services/deviceLocation';
import type { MapScene, MapTheme } from '@/domains/location/mapMessages';

import { postToApp } from './bridge';
import { listEntries, type Cluster } from './clusters';
import {
  createButton,
  createElement,
  createMarker,
  getElement,
  listFixedObstacles,
  Z_INDEX,
} from './dom';
import { drawGround, isCampusView } from './ground';
import { LandLayer } from './landLayer';
import { createOverlay } from './overlay';
import { createTownLayer } from './townLayer';

const MAX_ZOOM = 19;
/** Below this zoom a fingertip covers whole streets, so a tap zooms in and picks nothing. */
const MIN_PICKING_ZOOM = 14;
const WORLD_CENTER = { lat: 25, lng: 10 };

export class MapView {
  private readonly map = new LeafletMap(getElement('map'), {
    // With an initial view, markers enter the document at once and can be measured.
    center: WORLD_CENTER,
    zoom: MAX_ZOOM,
    attributionControl: false,
    zoomControl: false,
    zoomSnap: 0,
    minZoom: 1,
    maxZoom: MAX_ZOOM,
    bounceAtZoomLimits: false,
    worldCopyJump: true,
    // Leaflet's zoom animation scales its panes with CSS, which the grid could not follow.
    zoomAnimation: false,
    fadeAnimation: false,
    inertia: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  private readonly markers = new LayerGroup().addTo(this.map);
  private landLayer: GridLayer | undefined;
  /** Until the student uses the map, a new viewport size refits the camera. */
  private isCameraFitted = true;

  constructor(private scene: MapScene) {
    this.addControl('Zoom out', Minus, () => this.map.zoomOut());
    this.addControl('Zoom in', Plus, () => this.map.zoomIn());
    this.addControl('Show everything', Scan, () => this.fitCamera());
    this.applyTheme(scene.theme);
    this.map.on({
      movestart: () => (this.isCameraFitted = false),
      move: () => this.drawGround(),
      moveend: () => this.drawMarkers(),
      resize: () => this.isCameraFitted && this.fitCamera(),
      click: ({ latlng }) => this.pickPosition(latlng),
    });
    this.fitCamera();
  }

  showScene(scene: MapScene): void {
    const previousScene = this.scene;
    this.scene = scene;
    if (JSON.stringify(scene.theme) !== JSON.stringify(previousScene.theme)) {
      this.applyTheme(scene.theme);
    }
    if (scene.camera.key === previousScene.camera.key) this.drawMarkers();
    else this.fitCamera();
  }

  private addControl(label: string, icon: IconNode, onPress: () => void): void {
    const button = createButton('', onPress, createIcon(icon, { width: 20, height: 20 }));
    button.setAttribute('aria-label', label);
    getElement('controls').append(button);
  }

  private applyTheme({ colors, fontScale }: MapTheme): void {
    for (const [name, value] of Object.entries({ ...colors, fontScale })) {
      document.documentElement.style.setProperty(`--${name}`, String(value));
    }
    this.landLayer?.remove();
    this.landLayer = new LandLayer(colors).addTo(this.map);
  }

  private fitCamera(): void {
    const { points, maxZoom } = this.scene.camera;
    if (points.length === 0) this.map.setView(WORLD_CENTER, 1, { animate: false });
    else this.fitPoints(points, maxZoom);
    this.isCameraFitted = true;
  }

  private fitPoints(points: Coordinates[], maxZoom: number): void {
    // The padding leaves room for the labels of the outermost pins, and for the controls.
    const { x: width, y: height } = this.map.getSize();
    this.map.fitBounds(new LatLngBounds(points), {
      paddingTopLeft: [width * 0.14, height * 0.2],
      paddingBottomRight: [width * 0.14, height * 0.24],
      maxZoom,
      animate: false,
    });
  }

  private drawGround(): void {
    drawGround(this.map, this.scene.camera.points[0] ?? WORLD_CENTER);
  }

  private drawMarkers(): void {
    const { map, markers, scene } = this;
    this.drawGround();
    map.getContainer().classList.toggle('picker', scene.picker !== undefined);
    markers.clearLayers();

    const obstacles = listFixedObstacles();
    const addObstacle = (position: Coordinates, element: Element, zIndex: number) => {
      markers.addLayer(createMarker(position, element, zIndex));
      obstacles.push(element.getBoundingClientRect());
    };
    const { selection, landmark } = scene.picker ?? {};
    if (selection) {
      const icon = createIcon(MapPin, { class: 'selection', 'stroke-width': 1.5 });
      addObstacle(selection, icon, Z_INDEX.selection);
    }
    if (landmark && isCampusView(map)) {
      addObstacle(
        landmark,
        createElement('div', 'town', `Centre of ${landmark.name}`),
        Z_INDEX.town,
      );
    }

    const overlay = createOverlay(map, scene, obstacles, {
      onEntryPress: ({ courseId }) => postToApp({ type: 'coursesPressed', courseIds: [courseId] }),
      onClusterPress: (cluster) => this.openCluster(cluster),
    });
    markers.addLayer(overlay.layer);

    if (!isCampusView(map)) {
      const occupiedRects = [...obstacles, ...overlay.rects];
      markers.addLayer(createTownLayer(map, occupiedRects, scene.theme.fontScale));
    }
  }

  /** Zooms in on buildings that the zoom has merged; otherwise reports the pin's courses. */
  private openCluster(cluster: Cluster): void {
    const zoomBefore = this.map.getZoom();
    if (cluster.pins.length > 1) this.fitPoints(cluster.pins, MAX_ZOOM);
    if (this.map.getZoom() > zoomBefore) return;
    const courseIds = new Set(listEntries(cluster).map((entry) => entry.courseId));
    postToApp({ type: 'coursesPressed', courseIds: [...courseIds] });
  }

  private pickPosition(position: LatLng): void {
    if (!this.scene.picker) return;
    const { lat, lng } = position.wrap();
    const zoom = this.map.getZoom();
    this.isCameraFitted = false;
    if (zoom >= MIN_PICKING_ZOOM) postToApp({ type: 'positionPressed', lat, lng });
    else this.map.setView({ lat, lng }, zoom + 3, { animate: false });
  }
}
