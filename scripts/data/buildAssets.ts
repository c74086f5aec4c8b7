import path from 'node:path';
import {parseArgs} from 'node:util';
import {PROJECT_ROOT} from '../support/paths';
import {runCommand} from '../support/runCommand';
import {countBytes, createAssetModules} from './assets/assetModules';
import {createAssets} from './assets/createAssets';
import {findSourceDirectory} from './sources/sourceDirectory';
import {writeFiles} from './writeFiles';

runCommand(() => {
  const {values} = parseArgs({
    options: {
      source: {type: 'string'},
      starter: {type: 'boolean', default: false},
      output: {type: 'string', default: path.join(PROJECT_ROOT, 'src', 'assets', 'generated')},
    },
  });
  const sourceDirectory = values.starter ? null : (values.source ?? findSourceDirectory());
  // Every input is read and checked before the first write.
  const assets = createAssets(sourceDirectory);
  const modules = createAssetModules(assets);
  writeFiles(values.output, modules);
  const placeCount = Object.values(assets.places).flat().length;
  console.log(
    `Built ${placeCount} places and ${assets.areas.towns.length} towns (${countBytes(modules)} bytes) ` +
      `from ${sourceDirectory ?? 'the starter list'}`,
  );
});
