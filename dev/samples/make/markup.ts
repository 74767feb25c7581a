import { COURSE_COLORS } from '@/constants/theme';
import { COURSE_TITLES } from '@/domain/courseTitles';
import { directionOfContent } from '@/domain/language';

import { pictureHtml } from './pictureMarkup';

import type { ResourcePlan, Slide, Term } from '../plan';
import type { PlannedLesson } from '../syllabus';
import type { CourseSlug } from '@/domain/catalog';

/** The stylesheet hides those that do not fit. */
const TRACES_PER_LINE = 8;
/** Those left over stay empty, for writing unaided. */
const LINES_PER_SHEET = 8;

const frame = (className: string, slug: CourseSlug, content: string) =>
  `<div class="${className} ${slug}" dir="rtl" style="--course: ${COURSE_COLORS[slug].main}">${content}</div>`;

const titleHtml = (title: string) =>
  `<div class="title ${title.includes(' ') ? 'long' : ''}" dir="${directionOfContent(title)}">${title}</div>`;

const captionHtml = (caption: string, marked?: string) =>
  `<div class="caption ${caption.includes(' ') ? 'long' : ''}">${marked ? caption.replace(marked, '<mark>$&</mark>') : caption}</div>`;

export const slideHtml = (
  { title, caption, marked, picture, groups }: Slide,
  slug: CourseSlug
): string => {
  const column = [
    title && titleHtml(title),
    caption && captionHtml(caption, marked),
    groups && `<div class="groups">${groups.map(group => pictureHtml(group)).join('+')}</div>`,
  ];
  return frame(
    'slide',
    slug,
    `<div class="column">${column.join('')}</div>${picture ? pictureHtml(picture) : ''}`
  );
};

const headerHtml = (title: string, subject: string) =>
  `<header><span>${title}</span><small>${subject}</small></header>`;

const cellHtml = ({ text, picture }: Term) =>
  `<div class="cell"><span>${text}</span>${picture ? pictureHtml(picture) : ''}</div>`;

export const chartHtml = ({ titles, terms }: ResourcePlan, { slug }: PlannedLesson): string =>
  frame(
    'chart',
    slug,
    `${headerHtml(titles.fa, COURSE_TITLES[slug].fa)}<main>${terms.map(cellHtml).join('')}</main>`
  );

const traceLineHtml = ({ text }: Term) =>
  `<div class="line" dir="${directionOfContent(text)}">${`<span>${text}</span>`.repeat(TRACES_PER_LINE)}</div>`;

export const writingSheetHtml = ({ titles, terms }: ResourcePlan, lesson: PlannedLesson): string =>
  frame(
    'sheet',
    lesson.slug,
    `${headerHtml(titles.fa, `${COURSE_TITLES[lesson.slug].fa}: ${lesson.titles.fa}`)}<main>${terms.map(traceLineHtml).join('')}${'<div class="line"></div>'.repeat(LINES_PER_SHEET - terms.length)}</main>`
  );
