import { createGpxText } from '../../../test/route-factory';
import { MAX_GPX_BYTES } from './errors';
import { parseGpx } from './parse-gpx';

const POINT = '<trkpt lat="52.5" lon="13.25"/>';
const createPointText = (content) => createGpxText(`<trkpt lat="1" lon="2">${content}</trkpt>`);
const parseFirstPoint = (content) => parseGpx(createPointText(content)).segments[0][0];
const createNamedText = (name) =>
  createGpxText(POINT).replace('<trk>', `<trk><name>${name}</name>`);

describe('parseGpx', () => {
  it('returns the track points of all tracks, without empty segments, waypoints or routes', () => {
    const text = `<gpx><wpt lat="1" lon="1"/><rte><rtept lat="2" lon="2"/></rte>
      <trk><trkseg/><trkseg>${POINT}${POINT}</trkseg></trk><trk><trkseg>${POINT}</trkseg></trk></gpx>`;
    const point = { lat: 52.5, lng: 13.25, t: null };

    expect(parseGpx(text).segments).toEqual([[point, point], [point]]);
  });

  it('takes the name and type from the first track that has points', () => {
    const text = `<gpx><trk><name>Empty</name></trk>
      <trk><name>007</name><type>running</type><trkseg>${POINT}</trkseg></trk></gpx>`;

    expect(parseGpx(text)).toMatchObject({ name: '007', type: 'running' });
  });

  it('falls back to the name in the metadata', () => {
    const text = createGpxText(POINT).replace(
      '<trk>',
      '<metadata><name>Lake</name></metadata><trk>',
    );

    expect(parseGpx(text).name).toBe('Lake');
  });

  it.each([
    ['Caf&#233; &amp; back', 'Café & back'],
    ['<![CDATA[5 < 10]]>', '5 < 10'],
  ])('decodes the name %s', (name, expected) => {
    expect(parseGpx(createNamedText(name)).name).toBe(expected);
  });

  it('reads a file with thousands of escaped characters', () => {
    expect(parseGpx(createNamedText('&amp;'.repeat(5000))).name).toHaveLength(5000);
  });

  it('reads a file with a byte order mark and leading blank lines', () => {
    expect(parseGpx(`\uFEFF\r\n${createGpxText(POINT)}`).segments).toHaveLength(1);
  });

  it('reads elements with a namespace prefix', () => {
    const text =
      '<g:gpx xmlns:g="urn:g"><g:trk><g:trkseg><g:trkpt lat="1" lon="2"/></g:trkseg></g:trk></g:gpx>';

    expect(parseGpx(text).segments).toEqual([[{ lat: 1, lng: 2, t: null }]]);
  });

  it.each([
    ['2027-01-10T08:00:00Z', 1799568000000],
    ['2027-01-10T08:00:00.250000Z', 1799568000250],
    ['2027-01-10T10:00:00+02:00', 1799568000000],
    ['2027-01-10T08:00:00', 1799568000000],
    ['2027-01-10 08:00:00', 1799568000000],
    ['10/01/2027 08:00', null],
    ['', null],
  ])('reads the time "%s" as %s', (time, expected) => {
    expect(parseFirstPoint(`<time>${time}</time>`).t).toBe(expected);
  });

  it.each([
    ['<ele>-3.5</ele>', -3.5],
    ['<ele/>', undefined],
  ])('reads the altitude of %s as %s', (content, expected) => {
    expect(parseFirstPoint(content).alt).toBe(expected);
  });

  it.each([
    ['<hAcc>4.5</hAcc>', 4.5],
    ['<x:TrackPointExtension><accuracy>4.5</accuracy></x:TrackPointExtension>', 4.5],
    ['<opentracks:accuracy_horizontal>4.5</opentracks:accuracy_horizontal>', 4.5],
    ['<hAcc>-1</hAcc>', undefined],
  ])('reads the accuracy of %s as %s', (content, expected) => {
    expect(parseFirstPoint(`<extensions>${content}</extensions>`).accuracy).toBe(expected);
  });

  it.each([
    ['an empty file', 'not_gpx', ''],
    ['a CSV file', 'not_gpx', 'lat,lng\n1,2'],
    ['another XML format', 'not_gpx', '<kml><gpx/></kml>'],
    ['a file cut inside a tag', 'truncated', createGpxText(POINT).slice(0, -30)],
    ['a file cut after a point', 'truncated', `<gpx><trk><trkseg>${POINT}`],
    ['an unclosed point', 'malformed', createGpxText('<trkpt lat="1" lon="2">')],
    ['a missing longitude', 'malformed', createGpxText('<trkpt lat="1" lon=""/>')],
    ['a latitude out of range', 'malformed', createGpxText('<trkpt lat="91" lon="2"/>')],
    [
      'an entity declaration',
      'malformed',
      '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>',
    ],
    ['excessive nesting', 'malformed', createPointText('<a>'.repeat(500) + '</a>'.repeat(500))],
    ['over 100,000 points', 'too_many_points', createGpxText('<trkpt/>'.repeat(100_001))],
  ])('rejects %s as %s', (_, code, text) => {
    expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code }));
  });

  it('states the size limit for an oversized file', () => {
    expect(() => parseGpx(' '.repeat(MAX_GPX_BYTES + 1))).toThrow('up to 25 MB');
  });
});

it.each([
  ['waypoints', '<gpx><wpt lat="1" lon="2"/></gpx>'],
  ['empty segments', createGpxText('')],
])('reads no segment from a file with only %s', (_, text) => {
  expect(parseGpx(text).segments).toEqual([]);
});
