import { COURSE_SLUGS, courseSchema, type Course } from '@/domain/catalog';
import { COURSE_TITLES } from '@/domain/courseTitles';

import { readCollection } from './storedCatalog';
import { openDatabase } from './target';
import { keepValidFields } from './validFields';
import { runCommand } from '../runCommand';

runCommand(async () => {
  const db = openDatabase();
  const courses = keepValidFields(courseSchema, await readCollection(db, 'courses'));

  for (const [index, slug] of COURSE_SLUGS.entries()) {
    const existing = courses.find(course => course.slug === slug || course.id === slug);
    if (existing) {
      console.log(`Kept courses/${existing.id}`);
      continue;
    }
    const course: Omit<Course, 'id'> = {
      slug,
      titles: COURSE_TITLES[slug],
      houseImageUrl: null,
      order: index + 1,
      published: true,
    };
    await db.collection('courses').doc(slug).create(course);
    console.log(`Created courses/${slug}`);
  }
});
