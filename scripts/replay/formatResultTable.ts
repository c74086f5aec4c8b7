import {countEvents, EVENT_TYPES} from '../../src/domain/drive/drive';
import type {ReplayResult} from './replayDrive';

const HEADER = ['directory', 'status', 'distanceKm', 'durationSec', 'score', ...EVENT_TYPES];

function formatCells(directory: string, result: ReplayResult): string[] {
  const eventCounts = countEvents(result.events);
  return [
    directory,
    result.status,
    result.distanceKm.toFixed(2),
    String(result.durationSec),
    String(result.score ?? '-'),
    ...EVENT_TYPES.map(type => String(eventCounts[type])),
  ];
}

/** `results[i]` belongs to `directories[i]`. */
export function formatResultTable(directories: string[], results: ReplayResult[]): string {
  const rows = [HEADER, ...results.map((result, index) => formatCells(directories[index], result))];
  const widths = HEADER.map((_, column) => Math.max(...rows.map(row => row[column].length)));
  const alignCell = (cell: string, column: number): string =>
    column === 0 ? cell.padEnd(widths[column]) : cell.padStart(widths[column]);
  return rows.map(row => row.map(alignCell).join('  ')).join('\n');
}
