/** The catalog is the list of the member's lessons. Stages, subjects and modules derive from it. */
import type { LibraryItem, Stage, Subject } from '../../generated/api';
import { STAGES, SUBJECTS } from '../entities';
import { foldText } from '../text';

export interface LibraryModule {
  key: string;
  name: string;
  stage: Stage;
  subject: Subject;
  /** In reading order. */
  lessons: LibraryItem[];
}

export interface SubjectSummary {
  subject: Subject;
  modules: LibraryModule[];
  lessonCount: number;
}

export interface LessonPosition {
  item: LibraryItem;
  module: LibraryModule;
  index: number;
}

/** Pads numbers, so that "Unit 2" sorts before "Unit 10". */
function buildSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

export function groupModules(items: readonly LibraryItem[]): LibraryModule[] {
  const modules = new Map<string, LibraryModule>();
  for (const item of items) {
    const { language, stage, subject, module: name } = item;
    const key = [language, stage, subject, name].join('/');
    const module = modules.get(key) ?? { key, name, stage, subject, lessons: [] };
    modules.set(key, module);
    module.lessons.push(item);
  }
  for (const { lessons } of modules.values()) {
    lessons.sort((first, second) => first.order - second.order);
  }
  return [...modules.values()]
    .map((module) => ({ module, sortKey: buildSortKey(module.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ module }) => module);
}

export function listStages(modules: readonly LibraryModule[]): Stage[] {
  return STAGES.filter((stage) => modules.some((module) => module.stage === stage));
}

export function summarizeSubjects(
  modules: readonly LibraryModule[],
  stage: Stage | undefined,
): SubjectSummary[] {
  return SUBJECTS.map((subject) => {
    const own = modules.filter((module) => module.stage === stage && module.subject === subject);
    const lessonCount = own.reduce((sum, module) => sum + module.lessons.length, 0);
    return { subject, modules: own, lessonCount };
  }).filter(({ lessonCount }) => lessonCount > 0);
}

export function findLesson(
  modules: readonly LibraryModule[],
  itemId: string | null,
): LessonPosition | undefined {
  for (const module of modules) {
    const index = module.lessons.findIndex(({ id }) => id === itemId);
    const item = module.lessons[index];
    if (item) return { item, module, index };
  }
  return undefined;
}

/** The offline search: lessons whose title or module holds every word of `query`. */
export function filterByTitle(modules: readonly LibraryModule[], query: string): LibraryItem[] {
  const words = foldText(query).split(' ');
  return modules
    .flatMap((module) => module.lessons)
    .filter((item) => {
      const text = foldText(`${item.lessonTitle} ${item.module}`);
      return words.every((word) => text.includes(word));
    });
}
