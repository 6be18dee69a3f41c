import path from 'node:path';
import {milliseconds} from 'date-fns';
import {createId} from 'domain/ids';
import {buildPartLines} from 'domain/pricing/partLines';
import {buildQuoteDocument} from 'domain/pricing/quoteDocument';
import strings from 'localization/en';
import {buildDemoDesign} from './buildDemoDesign';
import {buildDemoProducts} from './catalogue';
import {createSeedClient} from './createSeedClient';

const SETTINGS = {
  companyName: 'Marlow & Daughters Bathrooms',
  companyAddress: '8 Canal Wharf\nLeeds LS11 5PS',
  companyContact: '0113 496 0123',
  quoteTerms:
    'A 25% deposit confirms the order. The balance is due on completion.',
};

const PROJECTS = [
  {
    room: 'family',
    project: {
      customerName: 'Hartley',
      roomName: 'Family bathroom',
      siteRef: '14 Mill Lane',
    },
    status: 'draft',
    fittingDayCount: 4,
    discountPct: 10,
    age: {minutes: 5},
  },
  {
    room: 'enSuite',
    project: {customerName: 'Okafor', roomName: 'En suite', siteRef: 'Plot 7'},
    status: 'quoted',
    fittingDayCount: 5,
    discountPct: 0,
    age: {days: 1},
  },
  {
    room: 'master',
    // From `npm run still -- master --width 960`.
    imageFileName: 'master.jpg',
    project: {
      customerName: 'Nowak',
      roomName: 'Main bathroom',
      siteRef: 'Flat 2b',
    },
    status: 'finalised',
    fittingDayCount: 8,
    discountPct: 5,
    age: {days: 4},
  },
  {
    room: 'cloakroom',
    project: {customerName: 'Brennan', roomName: 'Cloakroom'},
    status: 'draft',
    fittingDayCount: 2,
    discountPct: 0,
    age: {days: 23},
  },
];

function buildQuote(
  {status, fittingDayCount, discountPct},
  design,
  settings,
  modifiedAt,
) {
  const quote = {
    status,
    discountPct,
    taxRate: settings.defaultTaxRate,
    additionalLineItems: [
      {
        id: createId(),
        productId: null,
        description: 'Fitting',
        quantity: fittingDayCount,
        unit: 'day',
        unitPrice: 250,
      },
    ],
    finalisedAt: null,
    designRevisions: null,
    snapshot: null,
  };
  if (status === 'draft') {
    return quote;
  }
  const issuedAt = new Date(modifiedAt).toISOString();
  const {room, openings, placements, tileAreas, productsById} = design;
  const quoteDocument = buildQuoteDocument(
    {partLines: buildPartLines(design), quote, productsById, settings},
    strings.parts,
  );
  return {
    ...quote,
    finalisedAt: status === 'finalised' ? issuedAt : null,
    designRevisions: Object.fromEntries(
      [room, ...openings, ...placements, ...tileAreas].map(record => [
        record.id,
        modifiedAt,
      ]),
    ),
    snapshot: {...quoteDocument, issuedAt},
  };
}

/** Gives an account a company, a priced catalogue and four projects. */
export async function seedDemoAccount(apiUrl, login) {
  const client = await createSeedClient(apiUrl, login);
  const settings = {...client.user.settings, ...SETTINGS};
  await client.putSettings(SETTINGS);
  await client.putRecords('product', buildDemoProducts(client.user.id));
  for (const entry of PROJECTS) {
    const design = buildDemoDesign(entry.room, client.user.id);
    const modifiedAt = Date.now() - milliseconds(entry.age);
    await client.putProject({
      design,
      project: entry.project,
      quote: buildQuote(entry, design, settings, modifiedAt),
      modifiedAt,
    });
    if (entry.imageFileName) {
      await client.putImage(
        design.projectId,
        path.join(__dirname, entry.imageFileName),
        {createdAtMs: modifiedAt, isApproved: true},
      );
    }
  }
}
