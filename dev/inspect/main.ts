import {runSubcommand} from '../subcommands';

await runSubcommand('inspect', new URL('./commands/', import.meta.url));
