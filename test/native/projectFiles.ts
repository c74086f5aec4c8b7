import {XMLParser} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Each element is an array, and attribute names lose their namespace prefix. */
export function readXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path));
}

export function readPngHeader(path) {
  const bytes = readFileSync(path);
  const COLOR_TYPE_RGBA = 6;
  return {width: bytes.readUInt32BE(16), hasAlpha: bytes[25] === COLOR_TYPE_RGBA};
}
