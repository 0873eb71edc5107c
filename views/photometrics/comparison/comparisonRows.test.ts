import type {Profile} from '../../../domain/photometrics/profiles';
import {listProfileTitles} from './comparisonRows';

function createProfile(name: string, detail: string): Profile {
  return {
    id: name + detail,
    name,
    detail,
    origin: 'meter',
    output: {candela: 1000},
  };
}

test('titles two set-ups of one fixture by their details', () => {
  const profiles = [
    createProfile('PAR64', 'NSP'),
    createProfile('PAR64', 'MFL'),
  ];

  expect(listProfileTitles(profiles)).toEqual(['NSP', 'MFL']);
});

test('titles different fixtures by their names', () => {
  const profiles = [
    createProfile('PAR64', 'NSP'),
    createProfile('Fresnel', 'Spot'),
  ];

  expect(listProfileTitles(profiles)).toEqual(['PAR64', 'Fresnel']);
});
