import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import strings from 'localization/en';

const {schemas} = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
const {columns, errors, questions, rows} = strings.priceListImport;

test.each([
  ['skip reason', schemas.PriceListSkipReason.enum, rows.skipReasons],
  ['note', schemas.PriceListNote.enum, rows.noteSummaries],
  ['column', Object.keys(schemas.PriceListColumns.properties), columns.fields],
  [
    'question with fixed answers',
    schemas.PriceListQuestion.properties.option.enum.filter(
      option => !['columns', 'markupPct'].includes(option),
    ),
    questions,
  ],
  [
    'file error',
    schemas.ErrorCode.enum.filter(
      code => code.startsWith('priceList') && code !== 'priceListHasQuestions',
    ),
    errors,
  ],
])('every %s in the API has a string', (_kind, codes, stringsByCode) => {
  expect(Object.keys(stringsByCode)).toEqual(expect.arrayContaining(codes));
});
