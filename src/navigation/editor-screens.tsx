import { EditorGate } from '@/components/editor/EditorGate';
import { EditorAccountsScreen } from '@/screens/editor/EditorAccountsScreen';
import { EditorBoundaryScreen } from '@/screens/editor/EditorBoundaryScreen';
import { EditorClosureScreen } from '@/screens/editor/EditorClosureScreen';
import { EditorClosuresScreen } from '@/screens/editor/EditorClosuresScreen';
import { EditorFeatureScreen } from '@/screens/editor/EditorFeatureScreen';
import { EditorImportScreen } from '@/screens/editor/EditorImportScreen';
import { EditorReportsScreen } from '@/screens/editor/EditorReportsScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { EditorSearchScreen } from '@/screens/editor/EditorSearchScreen';
import { ChangesScreen } from '@/screens/partnership/ChangesScreen';
import { LightingGapsScreen } from '@/screens/partnership/LightingGapsScreen';
import { PartnershipDetailsScreen } from '@/screens/partnership/PartnershipDetailsScreen';
import { PartnershipScreen } from '@/screens/partnership/PartnershipScreen';

import { Stack } from './stack';

export const editorScreens = (
  <Stack.Group screenLayout={({ children }) => <EditorGate>{children}</EditorGate>}>
    <Stack.Screen name="Partnership" component={PartnershipScreen} />
    <Stack.Screen name="PartnershipChanges" component={ChangesScreen} />
    <Stack.Screen name="PartnershipDetails" component={PartnershipDetailsScreen} />
    <Stack.Screen name="LightingGaps" component={LightingGapsScreen} />
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="EditorReports" component={EditorReportsScreen} />
    <Stack.Screen name="EditorSearch" component={EditorSearchScreen} />
    <Stack.Screen name="EditorImport" component={EditorImportScreen} />
    <Stack.Screen name="EditorAccounts" component={EditorAccountsScreen} />
    <Stack.Group screenOptions={{ animation: 'fade' }}>
      <Stack.Screen name="EditorFeature" component={EditorFeatureScreen} />
      <Stack.Screen name="EditorClosures" component={EditorClosuresScreen} />
      <Stack.Screen name="EditorClosure" component={EditorClosureScreen} />
      <Stack.Screen name="EditorBoundary" component={EditorBoundaryScreen} />
    </Stack.Group>
  </Stack.Group>
);
