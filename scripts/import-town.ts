import { runImport } from './town/run-import';

runImport(process.argv.slice(2), console.log).catch((error: unknown) => {
  console.error(`Import failed. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
