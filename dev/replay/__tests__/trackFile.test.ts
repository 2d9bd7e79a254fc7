import { parseTrack } from '../trackFile';

const HEADER = 't_ms,lat,lng,accuracy_m,speed_mps';
const PLAIN = `${HEADER}\n0,41.88,-87.63,4.5,\n1000,41.8801,-87.63,,0\n`;

test.each([
  ['plain', PLAIN],
  ['saved on Windows', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
  ['with semicolons and decimal commas', PLAIN.replaceAll(',', ';').replaceAll('.', ',')],
  ['with tabs', PLAIN.replaceAll(',', '\t')],
  ['with a title and blank rows', `Monday, to work\n${PLAIN.replaceAll('\n', '\n\n,,,,\n')}`],
  [
    'with its own column order and spelling',
    ' Lat ,LNG,Speed mps,note,T_MS,accuracy_m\n41.88,-87.63,,"a, b",0,4.5\n41.8801,-87.63,0,,1000,',
  ],
])('reads a track %s', (_, text) => {
  expect(parseTrack(text)).toEqual([
    { at: 0, lat: 41.88, lng: -87.63, accuracyM: 4.5, speedMps: null },
    { at: 1000, lat: 41.8801, lng: -87.63, accuracyM: null, speedMps: 0 },
  ]);
});

test.each([
  ['line 1: expected the header', ''],
  ['line 1: no fixes', HEADER],
  ['line 1: expected one lng column, found 0', PLAIN.replace('lng', 'lon')],
  ['line 5: lat is "41.8x", which is not a number', `${PLAIN}\n2000,41.8x,-87.63,,`],
  ['line 4: lng is empty', `${PLAIN}2000,41.88`],
  ['line 4: out of range', `${PLAIN}2000,141.88,-87.63,,`],
  ['line 4: 7 fields, but the header has 5', `${PLAIN}2000,41,88,-87,63,4,5`],
  ['line 4: t_ms is "2,000"', `${PLAIN}"2,000",41.88,-87.63,,`],
  ['line 4: Quoted field unterminated', `${PLAIN}2000,"41.88,-87.63,,`],
])('says "%s"', (message, text) => {
  expect(() => parseTrack(text)).toThrow(message);
});
