import { readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';
import { SaxesParser } from 'saxes';

import { addElement, createExtract, type Extract } from './extract';

const MEGABYTE = 1024 * 1024;
/** A larger file would take minutes to read, only to exceed the limit on street points. */
const MAX_PBF_SIZE_MB = 15;
const MAX_XML_SIZE_MB = 250;

async function parsePbf(content: Buffer): Promise<Extract> {
  const extract = createExtract();
  // The parser throws synchronously on corrupt input. Written as one chunk from an iterable, that
  // exception rejects the pipeline; from a file stream it would be uncaught.
  await pipeline([content], new OSMTransform(), async (blocks: AsyncIterable<object[]>) => {
    for await (const elements of blocks) {
      for (const element of elements) {
        const isFileHeader = !('type' in element);
        if (!isFileHeader) addElement(extract, element);
      }
    }
  });
  return extract;
}

const ELEMENT_NAMES = ['node', 'way', 'relation'];

function createXmlElement(type: string, attributes: Partial<Record<string, string>>) {
  const tags: Record<string, unknown> = {};
  const refs: number[] = [];
  const members: object[] = [];
  return {
    type,
    id: Number(attributes.id),
    lat: parseFloat(attributes.lat ?? ''),
    lon: parseFloat(attributes.lon ?? ''),
    // An editor's saved file keeps deleted elements, marked with one of these attributes.
    isDeleted: attributes.action === 'delete' || attributes.visible === 'false',
    tags,
    refs,
    members,
  };
}

function parseXml(text: string): Extract {
  const extract = createExtract();
  const parser = new SaxesParser();
  let element: ReturnType<typeof createXmlElement> | undefined;

  parser.on('opentag', ({ name, attributes }) => {
    if (ELEMENT_NAMES.includes(name)) element = createXmlElement(name, attributes);
    if (!element) return;
    const ref = Number(attributes.ref);
    if (name === 'tag' && attributes.k) element.tags[attributes.k] = attributes.v;
    if (name === 'nd') element.refs.push(ref);
    if (name === 'member') element.members.push({ role: '', ...attributes, ref });
  });
  parser.on('closetag', ({ name }) => {
    if (name !== element?.type) return;
    if (!element.isDeleted) addElement(extract, element);
    element = undefined;
  });
  parser.write(text).close();
  return extract;
}

/** Reads an .osm.pbf or .osm file. */
export async function readExtract(path: string): Promise<Extract> {
  const isPbf = /\.pbf$/i.test(path);
  if (!isPbf && !/\.osm$/i.test(path)) {
    throw new Error(`${path} must be an OpenStreetMap extract that ends in .osm.pbf or .osm`);
  }
  const maxSizeMb = isPbf ? MAX_PBF_SIZE_MB : MAX_XML_SIZE_MB;
  const sizeMb = (await stat(path)).size / MEGABYTE;
  if (sizeMb > maxSizeMb) {
    throw new Error(
      `${path} is ${Math.ceil(sizeMb)} MB, and the limit is ${maxSizeMb} MB. Use an extract of a smaller area.`,
    );
  }
  const content = await readFile(path);
  if (content.length === 0) throw new Error(`${path} is empty`);
  try {
    return isPbf ? await parsePbf(content) : parseXml(new TextDecoder().decode(content));
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new Error(
      `${path} is not a complete OpenStreetMap ${isPbf ? 'PBF' : 'XML'} file (${detail})`,
      { cause: error },
    );
  }
}
