import { runCommand } from './run-command';
import { runImport } from './town/run-import';

runCommand(() => runImport(process.argv.slice(2), console.log));
