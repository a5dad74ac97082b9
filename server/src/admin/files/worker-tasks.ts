// The entry point of the worker process; each export is a task that `runFileTask` can name.
export { readSpreadsheet } from '../spreadsheets/read-spreadsheet.ts';
export { writeSpreadsheet } from '../spreadsheets/write-spreadsheet.ts';
export { analyzeTrack } from '../tracks/analyze-track.ts';
