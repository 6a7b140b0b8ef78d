import * as v from 'valibot';

import { AbsolutePathSchema, createProseSchema, IdSchema, OptionalTrueSchema, TextSchema } from './content-fields';
import { ExerciseSchema } from './exercise';

const StoryLineSchema = createProseSchema(25);
const ParagraphSchema = createProseSchema(50);

const ConceptCardSchema = v.strictObject({
  text: ParagraphSchema,
  /** Joined by spaces, the parts form one command line. */
  exampleParts: v.pipe(
    v.array(v.strictObject({ text: TextSchema, label: v.pipe(TextSchema, v.maxLength(24)) })),
    v.nonEmpty(),
  ),
  /** Marks a "Read" example, which is never run. */
  isReadOnly: OptionalTrueSchema,
  /** What the card's terminal runs. Beside a read-only example, these are other, harmless lines. */
  terminalLines: v.pipe(v.array(TextSchema), v.nonEmpty()),
  snapshotId: IdSchema,
  cwd: AbsolutePathSchema,
});

export const LessonFileSchema = v.strictObject({
  /** The commands, options and syntax that content may use from this lesson on. */
  introducedFeatures: v.array(TextSchema),
  openingStory: StoryLineSchema,
  concept: ConceptCardSchema,
  macNote: v.optional(createProseSchema(30)),
  exercises: v.pipe(v.array(ExerciseSchema), v.minLength(4), v.maxLength(6)),
  closingStory: StoryLineSchema,
});

const LessonEntrySchema = v.strictObject({
  id: IdSchema,
  title: TextSchema,
  /** What the lesson teaches, as short monospaced text such as `wc -l`. */
  label: v.pipe(TextSchema, v.maxLength(10)),
  topicIds: v.pipe(v.array(IdSchema), v.nonEmpty()),
});

export const ChapterFileSchema = v.strictObject({
  id: IdSchema,
  title: TextSchema,
  /** What the chapter covers. */
  description: TextSchema,
  openingStory: ParagraphSchema,
  closingStory: ParagraphSchema,
  lessons: v.pipe(v.array(LessonEntrySchema), v.nonEmpty()),
});

export const EpilogueSchema = v.strictObject({ title: TextSchema, paragraphs: v.array(ParagraphSchema) });

export type ChapterFile = v.InferOutput<typeof ChapterFileSchema>;
export type ConceptCard = v.InferOutput<typeof ConceptCardSchema>;
export type Epilogue = v.InferOutput<typeof EpilogueSchema>;
export type LessonFile = v.InferOutput<typeof LessonFileSchema>;

/** What is known about a lesson without loading its file. All numbers start at 1. */
export interface LessonSummary extends v.InferOutput<typeof LessonEntrySchema> {
  chapterId: string;
  chapterNumber: number;
  numberInChapter: number;
  numberInCourse: number;
}

export interface Chapter extends Omit<ChapterFile, 'lessons'> {
  number: number;
  lessons: LessonSummary[];
}

export type Lesson = LessonSummary & LessonFile;

export interface Course {
  chapters: readonly Chapter[];
  /** Every lesson, in the order in which they unlock. */
  lessons: readonly LessonSummary[];
  /** Loads the lesson's file on first use and returns the same object afterwards. */
  getLesson(lessonId: string): Lesson | undefined;
}
