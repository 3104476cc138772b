import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { GpxError, MAX_GPX_BYTES } from './errors';

const OPENING_TAG_PATTERN = /<([\w.-]+:)?gpx[\s/>]/;
const CLOSING_TAG_PATTERN = /<\/([\w.-]+:)?gpx\s*>/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  // Also enables numeric character references such as &#233;.
  htmlEntities: true,
  jPath: false,
});

function isElement(node: unknown): node is Record<string, unknown> {
  return typeof node === 'object' && node !== null;
}

/** Returns the child elements of `node` called `name`; an attribute is `@name`. */
export function getChildren(node: unknown, name: string): unknown[] {
  const children = isElement(node) ? node[name] : undefined;
  if (children === undefined) return [];
  return Array.isArray(children) ? children : [children];
}

function toText(node: unknown): string | null {
  const text = isElement(node) ? node['#text'] : node;
  return typeof text === 'string' ? text.trim() || null : null;
}

export function getChildText(node: unknown, name: string): string | null {
  return toText(getChildren(node, name)[0]);
}

/** Returns the text of the first element at any depth in `node` that has one of `names`. */
export function findDescendantText(node: unknown, names: readonly string[]): string | null {
  if (!isElement(node)) return null;
  for (const name of Object.keys(node)) {
    const text = names.includes(name) ? toText(node[name]) : findDescendantText(node[name], names);
    if (text !== null) return text;
  }
  return null;
}

function parseXml(text: string): unknown {
  // GPX declares no entities, and their expansion can exhaust memory.
  if (text.includes('<!ENTITY')) throw new GpxError('malformed', 'text declares an XML entity');
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new GpxError(CLOSING_TAG_PATTERN.test(text) ? 'malformed' : 'truncated', validation.err);
  }
  try {
    return parser.parse(text);
  } catch (error) {
    throw new GpxError('malformed', error);
  }
}

/** Returns the root `gpx` element of `text`, or throws a `GpxError`. */
export function parseGpxElement(text: string): unknown {
  if (text.length > MAX_GPX_BYTES) throw new GpxError('too_large');
  if (!OPENING_TAG_PATTERN.test(text)) throw new GpxError('not_gpx');
  // Trimming also removes a byte order mark.
  const [root] = getChildren(parseXml(text.trim()), 'gpx');
  if (root === undefined) throw new GpxError('not_gpx');
  return root;
}
