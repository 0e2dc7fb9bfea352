import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { RecordingError, type Row } from './row';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

/** Reads the points of every track. GPX 1.0 has a speed of its own; 1.1 leaves it, and accuracy, to extensions. */
export function gpxRows(text: string): Row[] {
  const validity = XMLValidator.validate(text);
  if (validity !== true) {
    throw new RecordingError(`Line ${validity.err.line}: this is not well-formed GPX. ${validity.err.msg}`);
  }
  return descend(parser.parse(text), 'gpx', 'trk', 'trkseg', 'trkpt').map((point, index) => {
    const value = (...names: string[]) => descend(point, ...names)[0];
    const extension = (name: string) =>
      value('extensions', name) ?? value('extensions', 'TrackPointExtension', name);
    const time = value('time');
    const fields = {
      // GPX times are UTC by definition, so some writers leave the zone out.
      t: typeof time === 'string' && /T[\d:.]+$/.test(time) ? `${time}Z` : time,
      lat: value('lat'),
      lng: value('lon'),
      accuracyM: extension('accuracy'),
      speedMps: value('speed') ?? extension('speed'),
    };
    return { label: `Track point ${index + 1}`, fields };
  });
}

/** Everything at this path of names. The parser gives one child bare and several as a list. */
function descend(node: unknown, ...[name, ...rest]: string[]): unknown[] {
  if (name === undefined) return [node];
  if (typeof node !== 'object' || node === null || !(name in node)) return [];
  const children: unknown[] = [Reflect.get(node, name)].flat();
  return children.flatMap((child) => descend(child, ...rest));
}
