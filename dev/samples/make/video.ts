import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { slideHtml } from './markup';
import { ffmpeg, flags } from './programs';
import { secondsOf, silence, SOUND_INPUT } from './sound';
import { speak } from './voice';

import type { PlannedLesson } from '../syllabus';
import type { Easel } from './easel';

/** A slide is on screen for this long before the voice starts. */
const LEAD_SEC = 0.25;
const PAUSE_SEC = { min: 0.5, max: 2 };

const ENCODING = flags(
  // Tagged colours, or players guess, and the cream no longer matches the screen around it.
  '-vf fps=10,scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:v libx264 -profile:v baseline -preset slow -tune stillimage -crf 30 -g 100 -threads 2',
  '-c:a aac -b:a 32k -movflags +faststart -bitexact'
);

/** The sound of each slide, with the lesson's spare time shared out as pauses. */
const narrate = ({ id, seconds, slides }: PlannedLesson): Buffer[] => {
  const speech = slides.flatMap(slide => slide.lines).map(line => speak(line));
  const spareSec = seconds - secondsOf(Buffer.concat(speech)) - slides.length * LEAD_SEC;
  const pauseSec = spareSec / speech.length;
  if (pauseSec < PAUSE_SEC.min || pauseSec > PAUSE_SEC.max) {
    const fitting = Math.round(seconds - spareSec + speech.length);
    throw new Error(`${id} is set to ${seconds} seconds, but needs about ${fitting}.`);
  }
  return slides.map(({ lines }) =>
    Buffer.concat([silence(LEAD_SEC), ...lines.flatMap(line => [speak(line), silence(pauseSec)])])
  );
};

export const writeVideo = async (
  easel: Easel,
  lesson: PlannedLesson,
  file: string
): Promise<void> => {
  const sounds = narrate(lesson);
  const folder = await mkdtemp(path.join(tmpdir(), 'sabaqabad-slides-'));
  try {
    for (const [index, slide] of lesson.slides.entries()) {
      await writeFile(
        path.join(folder, `${index}.png`),
        await easel.png(slideHtml(slide, lesson.slug))
      );
    }
    const playlist = path.join(folder, 'slides.txt');
    const entries = sounds.map((sound, index) => `file ${index}.png\nduration ${secondsOf(sound)}`);
    // ffmpeg honours a duration only when another entry follows it.
    await writeFile(playlist, [...entries, `file ${sounds.length - 1}.png`].join('\n'));
    ffmpeg(
      [
        ...flags('-f concat -i'),
        playlist,
        ...SOUND_INPUT,
        ...ENCODING,
        ...flags(`-t ${lesson.seconds}`),
        file,
      ],
      Buffer.concat(sounds)
    );
  } finally {
    await rm(folder, { recursive: true });
  }
};
