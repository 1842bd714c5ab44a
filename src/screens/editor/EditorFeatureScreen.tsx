import { BoundaryRequired } from '@/components/editor/BoundaryRequired';
import { FeatureEditor } from '@/components/editor/feature/FeatureEditor';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function EditorFeatureScreen({ route }: StackScreenProps<'EditorFeature'>) {
  const boundary = useAppStore('features', (state) => state.boundary);
  if (!boundary) return <BoundaryRequired title={EDITOR_STRINGS.title} />;
  return <FeatureEditor params={route.params} boundary={boundary} />;
}
