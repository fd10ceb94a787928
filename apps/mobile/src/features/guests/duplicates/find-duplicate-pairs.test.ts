import { expect, test } from 'vitest';
import { findDuplicatePairs } from './find-duplicate-pairs';

function buildVisitor(displayName, fields = {}) {
  return { role: 'guest', displayName, phone: null, contactName: null, ...fields };
}

function buildInvitee(contactName) {
  return buildVisitor(contactName.split(' ')[0], { contactName, phone: '+12025550143' });
}

const ACCOUNT = { hasAccountActed: true };

test.each([
  [
    'case, accents and word order',
    [buildInvitee('José Ruiz'), buildVisitor('ruiz, jose')],
    [[0, 1]],
  ],
  ['a given name of one invitee', [buildInvitee('Mary Lee'), buildVisitor('Mary')], [[0, 1]]],
  [
    'a given name of two invitees',
    [buildInvitee('Mary Lee'), buildInvitee('Mary Fox'), buildVisitor('Mary')],
    [],
  ],
  [
    'an initial',
    [buildInvitee('Mary Lee'), buildInvitee('Mary Moore'), buildVisitor('Mary M.')],
    [[1, 2]],
  ],
  ['a couple', [buildInvitee('Ann Ruiz'), buildVisitor('Ann & Bill Ruiz')], [[0, 1]]],
  ['another family name', [buildInvitee('Mary Lee'), buildVisitor('Mary Fox')], []],
  ['two invitees', [buildInvitee('Mary Lee'), buildInvitee('Mary Lee')], []],
  ['a visitor who joined twice', [buildVisitor('Sam'), buildVisitor('Sam')], [[0, 1]]],
  [
    'an account with another number',
    [buildInvitee('Sam Li'), buildVisitor('Sam Li', ACCOUNT)],
    [[0, 1]],
  ],
  ['two accounts', [buildVisitor('Sam', ACCOUNT), buildVisitor('Sam', ACCOUNT)], []],
  ['the name of a host', [buildVisitor('Sam', { role: 'host' }), buildVisitor('Sam')], []],
])('%s', (_description, guests, expectedIdPairs) => {
  const pairs = findDuplicatePairs(guests.map((guest, id) => ({ ...guest, id })));
  expect(pairs.map((pair) => pair.map(({ id }) => id))).toEqual(expectedIdPairs);
});
