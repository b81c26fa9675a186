import { createSpeakerIndex, listSpeakerItems } from './speakerIndex';
import { createSpeaker } from '../../../test/factories';

function listLabels(names: string[], query = '') {
  const index = createSpeakerIndex(names.map((name) => createSpeaker({ name })));
  return listSpeakerItems(index, query).map((item) =>
    item.type === 'letter' ? item.letter : item.speaker.name,
  );
}

test.each([
  ['Dr Mei Tanaka', 'T'],
  ['A/Prof. Mary Jane Watson-Lee', 'W'],
  ['Prof Laurence Walsh AO', 'W'],
  ['Dr Tom Okafor BDSc PhD', 'O'],
  ['Dr Ana Díaz, FRACDS (Perio)', 'D'],
  ['Sam Carter Jr.', 'C'],
  ['Jo Marsh (NZ)', 'M'],
  ['Dr Linh Đặng', 'D'],
  ['Dr Pieter van der Berg', 'V'],
  ['Dr Ruwan De Silva', 'D'],
  ['Minh Van Nguyễn', 'N'],
  ['Dr Di Walker', 'W'],
  ['Dr Wei Ao', 'A'],
  ['Dr Sukarno', 'S'],
  ['王伟', '#'],
])('%s is listed under %s', (name, expectedLetter) => {
  expect(listLabels([name])).toEqual([expectedLetter, name]);
});

test('equal family names are ordered by given name, not honorific', () => {
  expect(listLabels(['Dr Zoe Chen', 'Amy Cheng', 'Prof Ben Chen'])).toEqual([
    'C',
    'Prof Ben Chen',
    'Dr Zoe Chen',
    'Amy Cheng',
  ]);
});

test('names outside A to Z share the last heading', () => {
  expect(listLabels(['王伟', 'Panel 2', 'Ann Zhou'])).toEqual(['Z', 'Ann Zhou', '#', 'Panel 2', '王伟']);
});

test('a search keeps only the headings of its results', () => {
  expect(listLabels(['Ana Díaz', 'Minh Nguyễn'], 'nguyen')).toEqual(['N', 'Minh Nguyễn']);
});
