import {createRoot} from 'react-dom/client';
import {REFERENCE_DATA_PATH} from '../referenceData';
import {Preview} from './Preview';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with the ID "root"');
}

fetch(REFERENCE_DATA_PATH)
  .then(response => response.json())
  .then(referenceData => createRoot(container).render(<Preview referenceData={referenceData} />));
