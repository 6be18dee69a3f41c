import {and, desc, eq, inArray, isNotNull, sql} from 'drizzle-orm';
import {imageFiles} from '../database/schema/files.js';
import {
  projects,
  quoteNumbers,
  quotes,
  recordVersions,
  renderImages,
} from '../database/schema/records.js';
import {matchRecord} from '../records/storage.js';
import {formatQuoteNumber} from './format.js';

const DESIGN_RECORD_TYPES = ['room', 'opening', 'placement', 'tileArea'];

const belongsToProject = table =>
  and(eq(table.userId, projects.userId), eq(table.projectId, projects.id));

/** A quote stays finalised only while the design has the revisions that were quoted. */
function isFinalised(database) {
  const liveRevisions = database
    .select({
      revisions: sql`coalesce(jsonb_object_agg(${recordVersions.id}, ${recordVersions.clientModifiedAt}), '{}')`,
    })
    .from(recordVersions)
    .where(
      and(
        belongsToProject(recordVersions),
        inArray(recordVersions.type, DESIGN_RECORD_TYPES),
        eq(recordVersions.isDeleted, false),
      ),
    );
  return and(
    eq(quotes.status, 'finalised'),
    isNotNull(quotes.snapshot),
    eq(quotes.designRevisions, liveRevisions),
  );
}

/** The latest approved image, or null while its file has not been uploaded. */
function selectApprovedImageId(database) {
  return database
    .select({id: imageFiles.id})
    .from(renderImages)
    .leftJoin(
      imageFiles,
      matchRecord(imageFiles, renderImages.userId, renderImages.id),
    )
    .where(
      and(belongsToProject(renderImages), isNotNull(renderImages.approvedAt)),
    )
    .orderBy(desc(renderImages.approvedAt))
    .limit(1);
}

function selectFinalisedProjects(database, columns, condition) {
  return database
    .select({
      id: projects.id,
      customerName: projects.customerName,
      siteRef: projects.siteRef,
      roomName: projects.roomName,
      quoteNumber: quoteNumbers.quoteNumber,
      imageId: sql`${selectApprovedImageId(database)}`,
      ...columns,
    })
    .from(projects)
    .innerJoin(quotes, belongsToProject(quotes))
    .innerJoin(quoteNumbers, belongsToProject(quoteNumbers))
    .where(and(condition, isFinalised(database)));
}

function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
}

/** Returns the finalised projects that contain every word of `query`, the latest first. */
export async function searchFinalisedProjects(database, userId, query) {
  const summaries = await selectFinalisedProjects(
    database,
    {
      issuedAt: sql`${quotes.snapshot} -> 'issuedAt'`,
      currency: sql`${quotes.snapshot} -> 'currency'`,
      total: sql`${quotes.snapshot} -> 'total'`,
    },
    eq(projects.userId, userId),
  ).orderBy(desc(quotes.finalisedAt), desc(quoteNumbers.quoteNumber));

  // Filtered here because PostgreSQL's case and accent rules depend on its installation.
  const words = normalizeSearchText(query).split(/\s+/);
  return summaries.filter(({customerName, siteRef, roomName, quoteNumber}) => {
    const text = normalizeSearchText(
      [customerName, siteRef, roomName, formatQuoteNumber(quoteNumber)].join(
        ' ',
      ),
    );
    return words.every(word => text.includes(word));
  });
}

/** @returns {Promise<object | null>} The project with its quote's `snapshot`; null unless it is finalised. */
export async function findFinalisedProject(database, userId, projectId) {
  const [project] = await selectFinalisedProjects(
    database,
    {snapshot: quotes.snapshot},
    matchRecord(projects, userId, projectId),
  );
  return project ?? null;
}

export async function hasProject(database, userId, projectId) {
  return (
    (await database.$count(
      projects,
      matchRecord(projects, userId, projectId),
    )) > 0
  );
}
