import { screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { createPolygon } from '@domain/editor/boundary';

import { buildFeature, buildPosition, buildUser } from './builders';
import { renderApp, updateApp } from './render-app';

export const CORNERS = [
  buildPosition(-500, -500),
  buildPosition(500, -500),
  buildPosition(500, 500),
  buildPosition(-500, 500),
];
export const HALL = buildFeature({ id: 'hall', name: 'Hall' });

const MORGAN = { id: 'morgan', displayName: 'Morgan', email: 'morgan@example.test' };

export function renderEditorApp({ hasTown = true, hall = HALL } = {}) {
  return renderApp({
    user: buildUser({ role: 'editor' }),
    async arrange({ features, editor, functions }) {
      functions.handlers.listEditors = () => ({ editors: [MORGAN] });
      editor.editorId = MORGAN.id;
      if (!hasTown) return features.boundary.emit(null);
      features.saveBoundary(createPolygon(CORNERS));
      await editor.saveBoundary({ base: null, edited: createPolygon(CORNERS) });
      features.saveFeatures([hall]);
      await editor.createFeature(hall.id, hall);
      editor.writeAttemptCount = 0;
    },
  });
}

export function pressMap({ lat, lon }) {
  const map = screen.UNSAFE_getAllByType(MapView).at(-1);
  return updateApp(() =>
    map.props.onPress({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } }),
  );
}
