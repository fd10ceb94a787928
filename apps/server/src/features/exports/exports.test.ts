import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { addTestGuest } from '../../../testing/test-data';
import { createItemScenario, createTestItem } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';
import { serializeCsv } from './serialize-csv';

const server = await createTestServer();

async function createReportScenario({
  displayName = 'Zoë',
  dishName = 'Pecan, "extra" nuts',
} = {}) {
  const scenario = await createItemScenario(server, { course: 'dessert' });
  const { eventId, host } = scenario;
  const claimant = await addTestGuest(server, scenario, { displayName });
  await claimant.callApi('setRsvp', {
    eventId,
    body: {
      rsvp: 'going',
      adultCount: 2,
      childCount: 3,
      dietaryNeedCounts: { peanut: 1 },
      dietaryNote: 'Carries an EpiPen',
    },
  });
  await scenario.setClaim(claimant, {
    quantity: 2,
    dishName,
    suitableDiets: ['vegetarian'],
    allergenDeclarations: { treeNut: 'contains' },
  });
  return {
    ...scenario,
    readFile: async (endpointName) => (await host.callApi(endpointName, { eventId })).toString(),
  };
}

describe('CSV export', () => {
  test('has a row for each guest, claim and remainder, in UTF-8 with a byte order mark', async () => {
    const { readFile } = await createReportScenario();
    const csv = await readFile('getCsvExport');
    const { data: rows, meta } = Papa.parse(csv, { header: true, skipEmptyLines: true });

    expect([csv[0], meta.linebreak]).toEqual(['\uFEFF', '\r\n']);
    expect(rows.map((row) => row.Type)).toEqual([
      'Guest',
      'Guest',
      'Guest',
      'Bringing',
      'Still needed',
    ]);
    expect(rows.filter((row) => ['Zoë', ''].includes(row.Name))).toMatchObject([
      {
        Phone: expect.stringMatching(/^\(\+1\) \d{3} 555 01\d\d$/),
        Answer: 'Going',
        Adults: '2',
        Children: '3',
        'Dietary needs': '1 peanut allergy',
        Note: 'Carries an EpiPen',
      },
      {
        Item: 'Pies',
        Course: 'Dessert',
        Dish: 'Pecan, "extra" nuts',
        Quantity: '2',
        Servings: '16',
        Adults: '',
        'Declared by the cook': 'Vegetarian. Contains tree nuts',
      },
      { Item: 'Pies', Quantity: '1' },
    ]);
  });

  test('counts neither the party nor the needs of a guest who declined', async () => {
    const { readFile, guest, eventId } = await createReportScenario();
    const party = { adultCount: 2, childCount: 1, dietaryNeedCounts: { vegan: 2 } };
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'going', ...party } });
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
    const { data: rows } = Papa.parse(await readFile('getCsvExport'), { header: true });
    expect(rows.filter((row) => row.Answer === 'Not going')).toMatchObject([
      { Adults: '', Children: '', 'Dietary needs': '' },
    ]);
  });

  test('escapes formulas that guests typed', async () => {
    const { readFile } = await createReportScenario({ displayName: '=1+1', dishName: '@SUM(A1)' });
    const { data: rows } = Papa.parse(await readFile('getCsvExport'), { header: true });
    expect(rows).toContainEqual(expect.objectContaining({ Name: "'=1+1", Dish: "'@SUM(A1)" }));
  });

  test.each([
    ['+1', "'+1"],
    ['-1+1', "'-1+1"],
    ['\t=1', "'\t=1"],
    ['=1\n+1', "'=1\n+1"],
    ['＝1+1', "'＝1+1"],
    ['soup;=1+1', "soup;'=1+1"],
    ['Mac-and-cheese; 1+1', 'Mac-and-cheese; 1+1'],
  ])('serializes %j as %j', (text, expectedCell) => {
    const { data: rows } = Papa.parse(serializeCsv(['Text'], [{ Text: text }]), { delimiter: ',' });
    expect(rows[1]).toEqual([expectedCell]);
  });
});

describe('printable pages', () => {
  test('dish cards show the cook, the declarations and the unknown allergens', async () => {
    const { eventId, host, readFile, setClaim } = await createReportScenario();
    await setClaim(host, { quantity: 1 });
    await createTestItem(
      host,
      { eventId },
      { name: 'Chairs', category: 'supplies', claimQuantity: 1 },
    );
    const html = await readFile('getDishCards');

    expect(html.match(/<article/g)).toHaveLength(2);
    for (const text of [
      'Zoë',
      'Vegetarian',
      'Contains tree nuts',
      'Not stated: gluten, dairy, eggs, peanuts, soy',
      'Allergens not stated',
    ]) {
      expect(html).toContain(text);
    }
    expect(html).not.toMatch(/safe|Chairs|EpiPen/i);
  });

  test('the checklist shows the coverage, the remainders and the named needs', async () => {
    const { readFile } = await createReportScenario();
    const html = await readFile('getHostChecklist');
    for (const text of [
      '7 people going',
      'Enough desserts',
      'no main made without peanuts yet',
      'Still needed',
      'Carries an EpiPen',
    ]) {
      expect(html).toContain(text);
    }
  });

  test("the checklist names guests as the host's guest list does", async () => {
    const { readFile, host, eventId } = await createReportScenario();
    const invitees = [{ contactName: 'Ann Ruiz', displayName: 'Ann' }, { contactName: 'Mom' }];
    await host.callApi('createInvitations', { eventId, body: { invitees } });
    expect(await readFile('getHostChecklist')).toMatch(/>Ann Ruiz<.*>Mom</);
  });

  test.each(['getDishCards', 'getHostChecklist'])(
    '%s keeps markup as text',
    async (endpointName) => {
      const { readFile } = await createReportScenario({
        displayName: '<img src=x>',
        dishName: '<b>Mac & cheese',
      });
      const html = await readFile(endpointName);
      expect(html).toContain('&lt;b>Mac &amp; cheese');
      expect(html).not.toContain('<img');
    },
  );
});

test('the checklist and the CSV mark a dish without declarations as not stated', async () => {
  const { readFile, host, eventId } = await createReportScenario();
  await createTestItem(host, { eventId }, { name: 'Turkey', course: 'main', claimQuantity: 1 });
  await createTestItem(
    host,
    { eventId },
    { name: 'Chairs', category: 'supplies', claimQuantity: 1 },
  );
  const html = await readFile('getHostChecklist');
  expect(html).toContain('Not stated for Turkey. Ask the cook.');
  expect(html.match(/<td>Not stated</g)).toHaveLength(1);
  expect(await readFile('getCsvExport')).toMatch(/^Bringing.*Turkey.*,Not stated$/m);
});

test.each(['getCsvExport', 'getDishCards', 'getHostChecklist'])(
  '%s refuses a guest',
  async (endpointName) => {
    const { eventId, guest } = await createItemScenario(server);
    expect(await guest.getOutcome(endpointName, { eventId })).toBe('FORBIDDEN');
  },
);
