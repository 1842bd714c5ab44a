import { BoundaryRequired } from '@/components/editor/BoundaryRequired';
import { FeatureEditor } from '@/components/editor/feature/FeatureEditor';
import { editorStrings } from '@/constants/strings/editor';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function EditorFeatureScreen({ route }: StackScreenProps<'EditorFeature'>) {
  const boundary = useAppStore('features', (state) => state.boundary);
  if (!boundary) return <BoundaryRequired title={editorStrings.title} />;
  return <FeatureEditor params={route.params} boundary={boundary} />;
}
