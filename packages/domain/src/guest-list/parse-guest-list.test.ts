import { describe, expect, test } from 'vitest';
import { classifyGuestRows } from './classify-guest-rows';
import { inferGivenName } from './guest-name';
import { parseGuestList } from './parse-guest-list';

function importList(text, contextOverrides = {}) {
  return classifyGuestRows(parseGuestList(text, 'US'), {
    defaultRegion: 'US',
    ownPhone: '+12025550100',
    participants: [],
    selectedInvitees: [],
    ...contextOverrides,
  });
}

function listNamesAndPhones(text) {
  return importList(text).invitees.map(({ contactName, phone }) => [contactName, phone]);
}

const EQUIVALENT_LISTS = {
  'clean CSV': 'Name,Phone\nJosé García,202-555-0143\nZoë Lin,+44 7400 123456',
  'semicolons, CRLF and a byte order mark':
    '\uFEFFsep=;\r\nName;Phone\r\nJosé García;202-555-0143\r\nZoë Lin;+44 7400 123456\r\n',
  'tabs, letter case and swapped columns':
    'CELL #\tfull_name\n2025550143\tJosé García\n+447400123456\tZoë Lin',
  'title and empty rows':
    'Hall members, 2027,\n,,\n\nName,Phone,\n\nJosé García,202-555-0143,\n,,\nZoë Lin,+44 7400 123456,',
  'decomposed accents and padding':
    'Name , Phone\n Jose\u0301\u00A0Garci\u0301a , 202-555-0143 \nZoe\u0308  Lin,\u202D+44 7400 123456\u202C',
  'spreadsheet number formats': "Name,Phone\nJosé García,2025550143.0\nZoë Lin,'+447400123456",
  'French headers': 'Nom;Prénom;Téléphone\nGarcía;José;2025550143\nLin;Zoë;+447400123456',
  'unknown phone header':
    'Name,Zip,Reach at\nJosé García,20001,2025550143\nZoë Lin,20002,+447400123456',
  'missing delimiter': 'Name,Phone\nJosé García 2025550143\nZoë Lin,+447400123456',
  'unclosed quote': 'Name,Phone\n"José García,2025550143\nZoë Lin,+447400123456',
  'Markdown table':
    '| Name | Phone |\n|---|---|\n| José García | 2025550143 (cell) |\n| Zoë Lin | +447400123456 |',
  'Google Contacts': [
    'First Name,Last Name,Phonetic First Name,Notes,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    'José,García,Ho-zay,"Met at work,\nlikes pie",Home,202-555-0199,Mobile,611 ::: 202-555-0143',
    'Zoë,Lin,,,Mobile,+44 7400 123456 ::: +44 7400 123457,,',
  ].join('\n'),
  'Google Contacts with moved columns':
    'Name,Phone 1 - Value,Phone 2 - Value,Phone 2 - Type\nJosé García,2025550199,2025550143,Mobile\nZoë Lin,+447400123456,,',
  Outlook: [
    "First Name,Middle Name,Last Name,Home Phone,Mobile Phone,Business Fax,Assistant's Name,Assistant's Phone",
    'José,,García,202-555-0199,202-555-0143,,Pat,202-555-0198',
    'Zoë,,Lin,+44 7400 123456,,202-555-0197,,',
  ].join('\n'),
  'CSV without a header':
    '1,José García,jose@example.com,202-555-0143,vegan\n2,Zoë Lin,,+44 7400 123456,',
  'member numbers':
    'Member #,Last Name,First Name,Cell\n1001,García,José,2025550143\n1002,Lin,Zoë,+447400123456',
  'row numbers under Number':
    'Number,Name,Email / Phone\n1,José García,2025550143\n2,Zoë Lin,+447400123456',
  'responses to a form':
    'Timestamp,What is your name?,Best number?,Dish\n1/5/2027 10:00:00,José García,2025550143,Pie\n1/5/2027 10:01:00,Zoë Lin,+447400123456,Soup',
  'cells pasted without their header':
    '1001\tJosé García\t12 Main St\t03/14/2019\t202-555-0143\n1002\tZoë Lin\t4 Oak Ave\t2019-03-14\t+44 7400 123456',
  'typed note':
    'Guest list\n\nFamily:\n1. José García - cell: (202) 555-0143\n• +44 7400 123456 Zoë Lin',
  'single line': 'José García 202 555 0143, Zoë Lin <+44 7400 123456>',
  'numbers under names': 'José García\n202-555-0143\n\nZoë Lin\n+44 7400 123456',
  'labelled lines':
    'Name: José García\njose@example.com\nPhone: 202-555-0143\n\nName: Zoë Lin\nPhone: +44 7400 123456',
  'labelled numbers':
    'José García 202-555-0143 (cell), 202-555-0199 (home)\nZoë Lin m: +447400123456 h: 202-555-0198',
  'a country code column':
    'Name,Country code,Phone\nJosé García,1,2025550143\nZoë Lin,+44,07400 123456',
  'a country code that the number repeats':
    'Name,Country code,Phone\nJosé García,1,0012025550143\nZoë Lin,44,447400123456',
  'a country code in letters':
    'Name,Country code,Phone\nJosé García,US,2025550143\nZoë Lin,gb,7400 123456',
  'numbers under Home and Work':
    'Name,Home,Work,Cell\nJosé García,2025550143,,\nZoë Lin,,+447400123456,',
  'one column for numbers and email addresses':
    'Name,Phone or email\nJosé García,"jose2025550199@example.com, 2025550143"\nZoë Lin,+447400123456',
  'an unknown number column beside Work':
    'Name,Text,Work\nJosé García,2025550143,2025550199\nZoë Lin,+447400123456,',
  'numbers under Contact':
    'Company,Guest,Contact\nAcme,José García,2025550143\nAcme,Zoë Lin,+447400123456',
  'other columns that could hold a name':
    'Household,Member,First Name,Last Name,Guest,Phone\nGarcía,Yes,José,García,Pat,2025550143\nLin,No,Zoë,Lin,,+447400123456',
  'a class list':
    "Child,Parent's name,Parent phone\nMia,José García,2025550143\nLeo,Zoë Lin,+447400123456",
  "other people's mobile numbers":
    'Name,Phone,Partner mobile,Next of kin cell\nJosé García,2025550143,2025550199,\nZoë Lin,+447400123456,,2025550198',
  'columns repeated side by side':
    'Name,Phone,,Name,Phone\nJosé García,2025550143,,,\n,,,Zoë Lin,+447400123456',
  'two columns called Phone': 'Phone,Name,Phone\n2025550143,José García,\n,Zoë Lin,+447400123456',
  'second number': 'José García 202-555-0143 or 202-555-0199\nZoë Lin +447400123456',
};

describe('parseGuestList', () => {
  test.each(Object.entries(EQUIVALENT_LISTS))('reads %s', (_description, text) => {
    expect(importList(text)).toMatchObject({
      invitees: [
        { contactName: 'José García', displayName: 'José', phone: '+12025550143' },
        { contactName: 'Zoë Lin', displayName: 'Zoë', phone: '+447400123456' },
      ],
      skippedRows: [],
    });
  });

  test.each([
    'Hall members\n\nName\nGrandma June\nSam Ortiz',
    'Grandma June (no phone)\nSam Ortiz',
    'Grandma June, Sam Ortiz',
  ])('reads names without numbers from %j', (text) => {
    expect(listNamesAndPhones(text)).toEqual([
      ['Grandma June', null],
      ['Sam Ortiz', null],
    ]);
  });

  test.each([', ', ' ', '\n'])('reads numbers without names, separated by %j', (separator) => {
    expect(listNamesAndPhones(`202-555-0143${separator}202-555-0144`)).toEqual([
      ['', '+12025550143'],
      ['', '+12025550144'],
    ]);
  });

  test('skips the national numbers of a list with ISO 3166 numeric country codes', () => {
    const { invitees, skippedRows } = importList(
      [
        'Name,Country code,Phone',
        'José,840,2025550143',
        'Gia,380,320123456',
        'Mick,036,201234567',
        'Zoë,826,+447400123456',
        'June,840,',
      ].join('\n'),
    );
    expect(invitees.map(({ phone }) => phone)).toEqual(['+447400123456', null]);
    expect(skippedRows.map(({ phoneInput, skipReason }) => [phoneInput, skipReason])).toEqual([
      ['2025550143', 'ambiguousCountry'],
      ['320123456', 'ambiguousCountry'],
      ['201234567', 'ambiguousCountry'],
    ]);
  });

  test('does not take a note about a guest for a header', () => {
    expect(listNamesAndPhones('June, has no phone yet\nSam, 202-555-0144')).toEqual([
      ['June has no phone yet', null],
      ['Sam', '+12025550144'],
    ]);
  });

  test('finds a number that an unquoted comma has shifted', () => {
    expect(listNamesAndPhones('Name,Phone,Notes\nHaddad, Noor,2025550143,')).toEqual([
      ['Haddad', '+12025550143'],
    ]);
  });

  test.each(['Name,Emergency phone\nJune,2025550199', 'Name,Phone,Doctor\nJune,none,2025550199'])(
    "does not give a guest someone else's number from %j",
    (text) => {
      expect(listNamesAndPhones(text)).toEqual([['June', null]]);
    },
  );

  test('finds the given name in a pasted cell that starts with the family name', () => {
    expect(importList('Haddad, Noor\t2025550143').invitees).toMatchObject([
      { contactName: 'Haddad, Noor', displayName: 'Noor' },
    ]);
  });

  test.each(['', ' \n\n', 'Name,Phone\n'])('finds no row in %j', (text) => {
    expect(parseGuestList(text, 'US')).toEqual([]);
  });
});

describe('classifyGuestRows', () => {
  test('gives a reason for every skipped row', () => {
    const { invitees, skippedRows } = importList(
      [
        'Name,Phone,Email',
        'Noor,202-555-0143',
        'Noor again,+1 202 555 0143',
        'Me,202-555-0100',
        'Sam,202-555-0144',
        'Theo,555-0123',
        'Iris,1.20256E+10',
        'grandma june,',
        ',,pat@example.com',
      ].join('\n'),
      {
        participants: [
          { displayName: 'Sam', phone: '+12025550144' },
          { displayName: 'Grandma June', phone: null },
        ],
      },
    );
    expect(invitees).toHaveLength(1);
    expect(skippedRows.map(({ skipReason }) => skipReason)).toEqual([
      'duplicateNumber',
      'ownNumber',
      'alreadyInvited',
      'tooShort',
      'scientificNotation',
      'duplicateName',
      'empty',
    ]);
  });

  test.each([
    ["St Brendan's\n\nNoor 2025550143\nGrandma June", ["St Brendan's"]],
    ['Hall members 2027\nNoor 2025550143\nGrandma June', ['Hall members 2027']],
    ['Name,Phone\nNoor,2025550143\nNew:,\nGrandma June,\nTotal,2', ['New:', 'Total']],
  ])('skips the headings and totals of %j', (text, expectedHeadings) => {
    expect(importList(text)).toMatchObject({
      invitees: [{ contactName: 'Noor' }, { contactName: 'Grandma June' }],
      skippedRows: expectedHeadings.map((contactName) => ({ contactName, skipReason: 'heading' })),
    });
  });

  test('truncates names to the limits of the server', () => {
    const [invitee] = importList(`Name,Phone\n${'🥧'.repeat(101)},2025550143`).invitees;
    expect(invitee).toMatchObject({ contactName: '🥧'.repeat(100), displayName: '🥧'.repeat(40) });
  });
});

test.each([
  ['Noor Haddad (dentist)', 'Noor'],
  ['Haddad, Noor', 'Noor'],
  ['Sam Ortiz, Jr.', 'Sam'],
  ['Grandma June', 'Grandma June'],
  ['The Lins', 'The Lins'],
  ['', ''],
])('inferGivenName(%j) is %j', (fullName, expectedName) => {
  expect(inferGivenName(fullName)).toBe(expectedName);
});
