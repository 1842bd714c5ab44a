import { renderAppIcons } from './assets/render-app-icons';
import { renderMapMarkers } from './assets/render-map-markers';

renderAppIcons();
renderMapMarkers();
console.log('Rendered the app icons and the map markers into assets/');
