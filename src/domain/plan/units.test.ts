import { buildLessonMove, buildUnitCopy, newLessonsFormSchema, parseLessonTitles } from './units';

test.each([
  ['blank lines and Windows line ends', ' Seeds \r\n\r\nRoots\r\n', ['Seeds', 'Roots']],
  ['numbers', '1. Seeds\n2)\tRoots\n3 - Leaves', ['Seeds', 'Roots', 'Leaves']],
  ['bullets', '• Seeds\n- Roots\n*', ['Seeds', 'Roots']],
  ['titles that start with a number', '1.5 litres\n7 de Setembro', ['1.5 litres', '7 de Setembro']],
  ['a subtraction', '10 - 3 = 7', ['10 - 3 = 7']],
])('a pasted list with %s gives clean titles', (_name, text, expectedTitles) => {
  expect(parseLessonTitles(text)).toEqual(expectedTitles);
});

test.each([
  ['no title', ' \n', 'required'],
  ['a long title', 'x'.repeat(121), 'lesson_title_too_long'],
  ['1,001 titles', 'x\n'.repeat(1001), 'too_many_lessons'],
])('a list with %s is refused', (_name, lessonTitles, expectedCode) => {
  expect(newLessonsFormSchema.safeParse({ lessonTitles }).error.issues[0].message).toBe(
    expectedCode,
  );
});

test('moving a lesson updates only the lessons whose position changes', () => {
  const lessons = ['a', 'b', 'c', 'd'].map((id, order) => ({ id, order }));

  expect(buildLessonMove(lessons, lessons[2], 1)).toMatchObject([
    { entityId: 'c', fields: { order: 1 } },
    { entityId: 'b', fields: { order: 2 } },
  ]);
});

test("a copied unit keeps its lessons' links to the library", () => {
  const unit = { id: 'unit', childId: 'a', title: 'Fables', subject: 'portuguese' };

  const [unitCopy, lessonCopy] = buildUnitCopy(unit, [{ title: 'Fox', libraryItemId: 'fox' }], 'b');

  expect(unitCopy.fields).toEqual({ childId: 'b', title: 'Fables', subject: 'portuguese' });
  expect(lessonCopy.fields).toEqual({
    unitId: unitCopy.entityId,
    title: 'Fox',
    order: 0,
    libraryItemId: 'fox',
  });
});
