import { checkDatabase, exitWithError, findChromiumPath } from './prerequisites';

// `npm test` runs this first, so that a missing prerequisite gives one message before any slow step.
checkDatabase().then(findChromiumPath).catch(exitWithError);
