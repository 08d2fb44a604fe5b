import { parseArguments } from './parseArguments';

it('reads the options of an import', () => {
  const args = parseArguments(
    'places /data/a.csv --category beach --bounds=-2,47,-1,48 --map name=B --map phone= --header-row 0'.split(
      ' ',
    ),
  );

  expect(args.options).toEqual({
    category: 'beach',
    bounds: { west: -2, south: 47, east: -1, north: 48 },
    mapping: { name: 'B', phone: null },
    headerRow: 0,
  });
});

it.each([
  ['places', 'Usage:'],
  ['parks a.csv', 'KIND must be one of'],
  [
    'events a.csv --category park',
    '--category must be one of [social, seminar, attraction], received "park".',
  ],
  [
    'places a.csv --bounds=6,46,5,47',
    '--bounds must be west,south,east,north in degrees, received "6,46,5,47".',
  ],
  ['places a.csv --map name', '--map must be FIELD=COLUMN, received "name".'],
  ['places a.csv --map title=A', 'The FIELD of --map must be one of'],
  ['places a.csv --header-row first', '--header-row must be a row number or 0, received "first".'],
])('rejects the arguments "%s"', (commandLine, message) => {
  expect(() => parseArguments(commandLine.split(' '))).toThrow(message);
});
