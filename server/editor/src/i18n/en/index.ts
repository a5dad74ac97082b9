import { VISITOR_LABELS } from '../visitor-labels';
import { content } from './content';
import { contentTypes } from './content-types';
import { form } from './form';
import { imports } from './imports';
import { pages } from './pages';
import { shell } from './shell';

const { cities, genres, closureReasons } = VISITOR_LABELS.en;

export const en = { ...shell, ...content, ...form, ...contentTypes, ...pages, imports, cities, genres, closureReasons };
