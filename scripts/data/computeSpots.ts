import path from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from '../support/runCommand';
import {findSourceDirectory, SPOT_LIST_PATH} from './sources/sourceDirectory';
import {createSpots} from './spots/createSpots';
import {writeFiles} from './writeFiles';

runCommand(() => {
  const {values} = parseArgs({
    options: {source: {type: 'string'}, output: {type: 'string', default: SPOT_LIST_PATH}},
  });
  const sourceDirectory = values.source ?? findSourceDirectory();
  if (sourceDirectory === null) {
    throw new Error('No accident data found; run "npm run data:download" first');
  }
  const spots = createSpots(sourceDirectory);
  // One spot a line keeps the yearly diff readable.
  const json = `[\n${spots.map(spot => JSON.stringify(spot)).join(',\n')}\n]\n`;
  writeFiles(path.dirname(values.output), {[path.basename(values.output)]: json});
  console.log(`Wrote ${spots.length} spots for ${spots[0].year} to ${values.output}`);
});
