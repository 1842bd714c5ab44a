import { AppContext, type AppDependencies } from '@/hooks/use-app-context';

export function App(dependencies: AppDependencies) {
  return <AppContext value={dependencies}>{null}</AppContext>;
}
