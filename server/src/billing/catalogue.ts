import { readFileSync } from 'node:fs';
import {
  type Catalogue,
  catalogueSchema,
  defaultCatalogue,
  fieldProblemsOf,
} from '@receptionist/contract';
import { z } from 'zod';
import { type Config, readSettings } from '../platform/config';
import { SetupError } from '../platform/errors';
import type { Services } from '../platform/services';

const settingsSchema = z.object({ CATALOGUE_FILE: z.string().optional() });

const loaded = new WeakMap<Config, Catalogue>();

function parsedFile(file: string): unknown {
  try {
    // The decoder drops the byte order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw new SetupError(`Bad setting CATALOGUE_FILE: ${(error as Error).message}`);
  }
}

function loadCatalogue({ environment }: Config): Catalogue {
  const file = readSettings(settingsSchema, environment).CATALOGUE_FILE;
  if (!file) return defaultCatalogue;
  const result = catalogueSchema.safeParse(parsedFile(file));
  if (result.success) return result.data;
  const causes = Object.entries(fieldProblemsOf(result.error)).map(
    ([path, { message }]) => `${path}: ${message}`,
  );
  throw new SetupError(`Bad setting CATALOGUE_FILE: ${causes.join(' ')}`);
}

/** The operator's catalogue, read once when the server starts. */
export function catalogueOf({ config }: Pick<Services, 'config'>): Catalogue {
  const catalogue = loaded.get(config) ?? loadCatalogue(config);
  loaded.set(config, catalogue);
  return catalogue;
}
