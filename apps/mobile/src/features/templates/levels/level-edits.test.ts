import { expect, test } from 'vitest';
import { buildLevelLines, mergeLevelTexts, validateLevelTexts } from './level-edits';

const BIN = { id: 'elbow', min_level: 3, max_level: 1234 };

test.for([
  ['an unedited bin', undefined, []],
  ['the saved value typed again', { min_level: '3.0' }, []],
  ['a decimal comma', { min_level: '1,35' }, [{ bin_id: 'elbow', min_level: 1.35 }]],
  ['a blank minimum', { min_level: '' }, [{ bin_id: 'elbow', min_level: 0 }]],
  ['a blank maximum', { max_level: ' ' }, [{ bin_id: 'elbow', max_level: null }]],
])('the command carries only changed levels for %s', ([, texts, expectedLines]) => {
  expect(buildLevelLines([BIN], { elbow: texts })).toStrictEqual(expectedLines);
});

test.for([{ min_level: 'ten' }, { min_level: '1.005' }, { max_level: '-1' }, { max_level: '2' }])(
  '%j is invalid',
  (texts) => {
    expect(validateLevelTexts(BIN, texts)).toBeTypeOf('string');
  },
);

test("setting one level of many bins keeps each bin's other edit", () => {
  expect(mergeLevelTexts({ elbow: { max_level: '9' } }, ['elbow', 'tee'], { min_level: '2' })).toEqual({
    elbow: { min_level: '2', max_level: '9' },
    tee: { min_level: '2' },
  });
});
