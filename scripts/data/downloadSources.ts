import {parseArgs} from 'node:util';
import {runCommand} from '../support/runCommand';
import {fillSourceDirectory} from './download/fillSourceDirectory';
import {DOWNLOAD_DIRECTORY} from './sources/sourceDirectory';

const POLICE_URL = 'https://www.npa.go.jp/publications/statistics/koutsuu/opendata';
const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

function parseYears(text: string): number[] {
  if (!/^20\d\d(,20\d\d)*$/.test(text)) {
    throw new Error(`--years must be a list such as 2023,2024,2025, received "${text}"`);
  }
  return text.split(',').map(Number);
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      years: {type: 'string', default: '2022,2023,2024,2025'},
      'police-url': {type: 'string', default: POLICE_URL},
      'overpass-url': {type: 'string', default: OVERPASS_URL},
      output: {type: 'string', default: DOWNLOAD_DIRECTORY},
    },
  });
  const years = parseYears(values.years);
  console.log('Downloading; this takes several minutes.');
  const fileNames = await fillSourceDirectory({
    policeUrl: values['police-url'],
    overpassUrl: values['overpass-url'],
    years,
    outputDirectory: values.output,
  });
  console.log(`Wrote ${fileNames.join(', ')} to ${values.output}`);
});
