import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { courseSchema, frameSchema, spotSchema } from '../catalog/schemas.ts';

export const SEED_DIRECTORY = fileURLToPath(new URL('../../seed', import.meta.url));

const seedSpotSchema = spotSchema
  .pick({
    id: true,
    name: true,
    nameKana: true,
    aliases: true,
    genre: true,
    city: true,
    lat: true,
    lng: true,
    addressText: true,
    sights: true,
    access: true,
  })
  .extend({ images: z.array(z.string()) });
const seedCourseSchema = courseSchema.omit({ localPick: true, likeCount: true, published: true, updatedAt: true });
const seedFrameSchema = frameSchema
  .pick({ id: true, name: true, orientation: true, mascot: true })
  .extend({ overlay: z.string() });

/** `images` and `overlay` are file names in the images/ and frames/ subdirectories. */
export type SeedFiles = {
  spots: z.infer<typeof seedSpotSchema>[];
  courses: z.infer<typeof seedCourseSchema>[];
  frames: z.infer<typeof seedFrameSchema>[];
};

async function readItems<Item>(filePath: string, itemSchema: z.ZodType<Item>): Promise<Item[]> {
  const result = z.array(itemSchema).safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (!result.success) throw new Error(`Invalid seed file ${filePath}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export async function readSeedFiles(): Promise<SeedFiles> {
  const spotDirectory = path.join(SEED_DIRECTORY, 'spots');
  const spotFileNames = (await readdir(spotDirectory)).filter((fileName) => fileName.endsWith('.json'));
  const spotLists = await Promise.all(
    spotFileNames.map((fileName) => readItems(path.join(spotDirectory, fileName), seedSpotSchema)),
  );
  return {
    spots: spotLists.flat(),
    courses: await readItems(path.join(SEED_DIRECTORY, 'courses.json'), seedCourseSchema),
    frames: await readItems(path.join(SEED_DIRECTORY, 'frames.json'), seedFrameSchema),
  };
}
